import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const API_DIRECTORY = path.resolve(DEV_DIRECTORY, '../apps/api');
export const MOBILE_DIRECTORY = path.resolve(DEV_DIRECTORY, '../apps/mobile');
export const ASSET_DIRECTORY = path.join(MOBILE_DIRECTORY, 'assets');
