export { ApiError, requireFound } from '@pitsplit/shared/server';
