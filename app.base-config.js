const { version } = require('./package.json');

const BACKGROUND_COLOR = '#141118';
const APPLICATION_ID = 'club.nightjar.app';

/**
 * Returns what the release and the dev entry have in common.
 *
 * @param {string} rootDirectory The repository's root, relative to the entry's project.
 * @returns {import('expo/config').ExpoConfig}
 */
exports.createBaseConfig = (rootDirectory) => ({
  name: 'Nightjar',
  slug: 'nightjar',
  scheme: 'nightjar',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: `${rootDirectory}/assets/icon.png`,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${rootDirectory}/assets/adaptive-icon.png`,
      backgroundColor: '#43208c',
    },
    blockedPermissions: [
      'RECORD_AUDIO',
      'WRITE_SETTINGS',
      'SYSTEM_ALERT_WINDOW',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((permission) => `android.permission.${permission}`),
  },
  plugins: [
    // The first plugin's changes are applied last.
    `${rootDirectory}/plugins/withoutPushEntitlement`,
    [
      'expo-splash-screen',
      {
        image: `${rootDirectory}/assets/splash-icon.png`,
        imageWidth: 120,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Staff use the camera to scan tickets and pay codes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Admins choose flyers and photos from the library.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Nightjar adds the nights you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: `${rootDirectory}/assets/notification-icon.png`, color: '#8860cd' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
});
