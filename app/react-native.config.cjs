const {existsSync} = require('node:fs');
const path = require('node:path');

const without = (...platforms) => ({
  platforms: Object.fromEntries(platforms.map(name => [name, null])),
});

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/MultiOutletPos/GoogleService-Info.plist',
};
const firebase = without(
  ...Object.keys(FIREBASE_FILES).filter(
    name => !existsSync(path.join(__dirname, FIREBASE_FILES[name])),
  ),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // iOS reaches only Apple-certified printers, which receipt printers rarely are.
    'react-native-bluetooth-classic': without('ios'),
    // Their Windows code is for the old architecture, and fails the build.
    '@react-native-community/datetimepicker': without('windows'),
    '@react-native-community/netinfo': without('windows'),
    '@react-native-picker/picker': without('windows'),
    'react-native-screens': without('windows'),
    'react-native-share': without('windows'),
  },
  // React Native Windows declares its platform only where PowerShell is installed.
  ...(process.platform !== 'win32' && {
    platforms: {
      windows: {
        npmPackageName: 'react-native-windows',
        projectConfig: () => null,
        dependencyConfig: () => null,
      },
    },
  }),
};
