import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(path.dirname(fileURLToPath(import.meta.url)));

// Evaluates each module on first use, so that a launch skips the code of unopened screens and sheets.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

export default config;
