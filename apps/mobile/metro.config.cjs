const { getDefaultConfig } = require('expo/metro-config');

// Build settings are written into the code, so a cache made with other settings must not be used:
// it would ship the wrong relay address, or a privacy notice that is not true.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

module.exports = {
  ...getDefaultConfig(module.path),
  cacheVersion: JSON.stringify(settings.sort()),
};
