// The rules that the API and the in-memory development server share. The app cannot import them.
export * from './apiError';
export * from './erasure';
export * from './expenseRules';
export * from './pagination';
export * from './requestChecks';
export * from './tripRules';
export * from './tripVersion';
