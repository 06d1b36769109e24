export * from './contract/envelope';
export * from './contract/items';
export * from './contract/routes';
export * from './limits';
export * from './text/chunks';
export * from './text/ranges';
export * from './text/sentences';
export * from './text/words';
