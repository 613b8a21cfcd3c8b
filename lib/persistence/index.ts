export { checkFormat, NewerFormatError } from './format';
export { Table } from './table';
