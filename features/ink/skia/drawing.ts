export { flatten } from './flatten';
export { DryInk, WetInk } from './layers';
