export * from './garage';
export * from './ledger';
export * from './statistics';
export * from './trips';
export * from './users';
