import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDefaultConfig } from 'expo/metro-config.js';
import appConfig from '../apps/mobile/metro.config.mjs';

const config = getDefaultConfig(path.dirname(fileURLToPath(import.meta.url)));
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

export default config;
