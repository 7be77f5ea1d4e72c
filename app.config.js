const MICROPHONE_PERMISSION =
  'Ledgerline uses the microphone for calls and for audio and video messages.';

const withAndroidMinSdk = require('./plugins/withAndroidMinSdk');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Ledgerline',
  slug: 'ledgerline',
  scheme: 'ledgerline',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'app.ledgerline.mobile' },
  android: {
    package: 'app.ledgerline.mobile',
    // Firebase's project file, without which Android receives no push.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Backups would copy cached client messages out of the firm's control.
    allowBackup: false,
    // For WebRTC's audio mode and network monitor.
    permissions: ['MODIFY_AUDIO_SETTINGS', 'ACCESS_NETWORK_STATE'],
    // Expo's template requests it for drawing over other apps. Calls use a full-screen intent.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#141414',
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    // Adds the voip and audio background modes. The server's ring timeouts are 20, 30 and 60 s.
    [
      'expo-callkit-telecom',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        incomingCallTimeout: 35,
        outgoingCallTimeout: 75,
      },
    ],
    // Core-Telecom needs Android 8.
    [withAndroidMinSdk, 26],
    'expo-secure-store',
    [
      'expo-local-authentication',
      { faceIDPermission: 'Ledgerline uses Face ID for its app lock.' },
    ],
    // Android draws the icon's alpha channel in the status bar.
    ['expo-notifications', { icon: './assets/adaptive-icon.png' }],
    'expo-web-browser',
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Ledgerline uses the camera to record video messages.',
        microphonePermission: MICROPHONE_PERMISSION,
        photosPermission: 'Ledgerline attaches the photos that you choose to messages.',
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#ffffff',
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#141414' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.LEDGERLINE_API_URL },
};
