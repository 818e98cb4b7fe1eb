export * from './garage';
export * from './ledger';
export * from './movements';
export * from './recovery';
export * from './statistics';
export * from './trips';
export * from './users';
