// The app's own configuration, for a dev build that installs beside a release, and for the browser.
const release = require('@gistling/mobile/app.json');

const expo = JSON.parse(
  JSON.stringify(release.expo).replaceAll('./assets/', '../apps/mobile/assets/'),
);

module.exports = {
  ...expo,
  name: 'Gistling Dev',
  scheme: 'gistling-dev',
  platforms: [...expo.platforms, 'web'],
  ios: {
    ...expo.ios,
    bundleIdentifier: `${expo.ios.bundleIdentifier}.dev`,
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  web: { name: expo.name, output: 'single', favicon: '../apps/mobile/assets/logo.png' },
};
