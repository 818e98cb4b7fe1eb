export * from './contributions';
export * from './nets';
