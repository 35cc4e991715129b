const { existsSync } = require('node:fs');
const { join } = require('node:path');

const hasFirebaseFile = existsSync(
  join(__dirname, 'ios', 'GoogleService-Info.plist'),
);

module.exports = {
  // Crashlytics' symbol upload phase fails a build that has no Firebase file.
  dependencies: hasFirebaseFile
    ? {}
    : {
        '@react-native-firebase/crashlytics': {
          platforms: { ios: { scriptPhases: [] } },
        },
      },
};
