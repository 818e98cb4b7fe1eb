const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../apps/mobile/metro.config');

const APP_DIRECTORY = path.join(__dirname, '../apps/mobile');
// The keys are the imports that babel-preset-expo emits for these exports of `react-native`.
const FONT_SCALE_STAND_INS = {
  'react-native-web/dist/exports/Text': 'ScaledText.tsx',
  'react-native-web/dist/exports/TextInput': 'ScaledTextInput.tsx',
  'react-native-web/dist/exports/useWindowDimensions': 'useScaledWindowDimensions.ts',
};

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

// react-native-web has no font scale. Only the screenshots need one, and it would skew timings.
if (process.env.E2E_FONT_SCALING) {
  config.resolver.resolveRequest = (context, moduleName, platform) => {
    const fileName = FONT_SCALE_STAND_INS[moduleName];
    return fileName && context.originModulePath.startsWith(APP_DIRECTORY)
      ? { type: 'sourceFile', filePath: path.join(__dirname, 'standIns/fontScale', fileName) }
      : context.resolveRequest(context, moduleName, platform);
  };
}

module.exports = config;
