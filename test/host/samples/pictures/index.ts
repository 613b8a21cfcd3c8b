export * from './math';
export * from './nature';
export * from './places';
export * from './science';
