const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const repositoryRoot = path.join(__dirname, '..');

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [repositoryRoot] },
  {
    input: path.join(repositoryRoot, 'global.css'),
    configPath: path.join(repositoryRoot, 'tailwind.config'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
