const { version } = require('./package.json');

// The stores refuse an upload that does not raise it. It is also the runtime version, so an update,
// or its rollback, reaches only the build that it was made for.
const BUILD = 2;

const BLUE = '#0369a1';
const APP_ID = 'app.sullam.accounts';
const permissions = require('./src/assets/native/en.json').ios;

const server = URL.parse(process.env.EXPO_PUBLIC_API_URL ?? '');

const certificate = process.env.UPDATES_CERTIFICATE;

const signedUpdates = () => ({
  url: `${server.href.replace(/\/+$/, '')}/updates/manifest`,
  // The app checks by itself, at launch and on each return.
  checkAutomatically: 'ON_ERROR_RECOVERY',
  codeSigningCertificate: certificate,
  codeSigningMetadata: { keyid: 'main', alg: 'rsa-v1_5-sha256' },
});

module.exports = ({ projectRoot }) => {
  // The dev project reuses this file, and finds its server through Expo's host instead.
  if (!server && projectRoot === __dirname) {
    throw new Error(
      "Set EXPO_PUBLIC_API_URL to the server's address, such as https://sullam.example.org",
    );
  }
  return {
    name: 'Sullam',
    slug: 'sullam',
    scheme: 'sullam',
    version,
    runtimeVersion: String(BUILD),
    updates: server && certificate ? signedUpdates() : { enabled: false },
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BLUE,
    icon: './src/assets/icon.png',
    locales: { ar: './src/assets/native/ar.json', en: './src/assets/native/en.json' },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
      associatedDomains: server ? [`applinks:${server.host}`] : [],
    },
    android: {
      package: APP_ID,
      versionCode: BUILD,
      // Expo asks for these, for the debugging overlay and for reading the phone's network address.
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.ACCESS_WIFI_STATE',
      ],
      adaptiveIcon: {
        foregroundImage: './src/assets/mark.png',
        monochromeImage: './src/assets/mark.png',
        backgroundColor: BLUE,
      },
      intentFilters: server
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: server.hostname, pathPrefix: '/join/' }],
            },
          ]
        : [],
    },
    web: { favicon: './src/assets/favicon.png', lang: 'ar', themeColor: BLUE },
    plugins: [
      // Built with Xcode 27, an app without the scene life cycle stops at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: './src/assets/mark.png', imageWidth: 220, backgroundColor: BLUE },
      ],
      ['expo-localization', { supportedLocales: ['ar', 'en'] }],
      [
        'expo-camera',
        {
          cameraPermission: permissions.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: permissions.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: './src/assets/mark.png', color: BLUE }],
      ['expo-secure-store', { faceIDPermission: false }],
      'expo-background-task',
    ],
  };
};
