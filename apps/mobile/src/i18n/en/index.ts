export * from './account';
export * from './common';
export * from './errors';
export * from './posts';
export * from './stores';
