import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

const BRAND_COLOR = '#274b46';
const APPLICATION_ID = 'app.panokeep';
const STORAGE_SIZE_KEY = 'AsyncStorage_db_size_in_MB';

const API_URL = process.env.API_URL;
const PUBLIC_BASE_URL = process.env.PUBLIC_BASE_URL;
const GOOGLE_WEB_CLIENT_ID = process.env.GOOGLE_WEB_CLIENT_ID;
const GOOGLE_IOS_CLIENT_ID = process.env.GOOGLE_IOS_CLIENT_ID;

// An EAS build without these would install and then fail to start.
if (process.env.EAS_BUILD && !(API_URL && GOOGLE_WEB_CLIENT_ID && GOOGLE_IOS_CLIENT_ID)) {
  throw new Error('Set API_URL, GOOGLE_WEB_CLIENT_ID and GOOGLE_IOS_CLIENT_ID for this build');
}

// Google's iOS redirect scheme is the client id with its dot-separated labels reversed.
const googleSignInPlugins: ExpoConfig['plugins'] = GOOGLE_IOS_CLIENT_ID
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: 'Panokeep',
  slug: 'panokeep',
  scheme: 'panokeep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: '#fbfbfe',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session tokens and the cached client records off the device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ...googleSignInPlugins,
  ],
  extra: {
    apiUrl: API_URL,
    publicBaseUrl: PUBLIC_BASE_URL ?? API_URL,
    googleWebClientId: GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: GOOGLE_IOS_CLIENT_ID,
  },
};

// AsyncStorage's default of 6 MB on Android is too small for the offline list of a large studio.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_SIZE_KEY,
    ),
    { type: 'property', key: STORAGE_SIZE_KEY, value: '64' },
  ];
  return gradleConfig;
});
