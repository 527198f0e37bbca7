const path = require('node:path');

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LIGHT_BACKGROUND = '#F3F0EA';
const DARK_BACKGROUND = '#191715';

/** With the host of the web app set, its share links open the phone app. */
const shareLinkHosts = process.env.WEB_APP_HOST ? [process.env.WEB_APP_HOST] : [];

/** The app is in English. In a right-to-left locale, Android would mirror the controls but not the canvas below them. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

/** `projectRoot` is this directory for production builds and `dev/` for development. */
module.exports = ({ projectRoot }) => {
  const isProductionProject = projectRoot === __dirname;
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (isProductionProject && process.env.NODE_ENV === 'production' && !apiUrl) {
    console.error('Set EXPO_PUBLIC_API_URL to the address of the server, such as https://api.example.com');
    process.exit(1);
  }
  const getAssetPath = (fileName) => path.relative(projectRoot, path.join(__dirname, 'assets', fileName));
  return {
    name: 'Picot',
    slug: 'picot',
    description: 'Design, weave, print and share bead patterns.',
    version: '1.1.0',
    scheme: 'picot',
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: 'app.picot.editor',
      supportsTablet: true,
      associatedDomains: shareLinkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      // Without this, iOS ends the app when the user chooses Save Image in the share sheet.
      infoPlist: { NSPhotoLibraryAddUsageDescription: 'Picot saves the picture you export to your photos.' },
    },
    android: {
      package: 'app.picot.editor',
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: LIGHT_BACKGROUND },
      intentFilters: shareLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/s/' }],
      })),
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      predictiveBackGestureEnabled: false,
    },
    web: { output: 'single', favicon: getAssetPath('favicon.png') },
    plugins: [
      withLeftToRightLayout,
      'expo-router',
      'expo-font',
      'expo-image',
      'expo-sqlite',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash-icon.png'),
          imageWidth: 120,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { backgroundColor: DARK_BACKGROUND },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission: 'Picot opens the photo you choose to turn it into a bead pattern or to trace it.',
          cameraPermission: 'Picot uses the camera to photograph something you want to bead.',
          microphonePermission: false,
        },
      ],
    ],
    experiments: { typedRoutes: isProductionProject, reactCompiler: true },
    extra: { apiUrl },
  };
};
