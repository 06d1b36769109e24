// The app's own configuration, for a dev build that installs beside a release, and for the browser.
import release from '@gistling/mobile/app.json' with { type: 'json' };

const expo = JSON.parse(
  JSON.stringify(release.expo).replaceAll('./assets/', '../apps/mobile/assets/'),
);

export default {
  ...expo,
  name: 'Gistling Dev',
  scheme: 'gistling-dev',
  platforms: [...expo.platforms, 'web'],
  ios: { ...expo.ios, bundleIdentifier: `${expo.ios.bundleIdentifier}.dev` },
  android: { ...expo.android, package: `${expo.android.package}.dev` },
  web: { name: expo.name, output: 'single', favicon: '../apps/mobile/assets/logo.png' },
};
