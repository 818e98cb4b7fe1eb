export * from './garage';
export * from './ledger';
export * from './scoreboard';
export * from './trips';
export * from './users';
