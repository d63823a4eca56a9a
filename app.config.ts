import type { ExpoConfig } from 'expo/config'
import { AndroidConfig, type ConfigPlugin, withAndroidStyles, withInfoPlist } from 'expo/config-plugins'

const PURPLE = '#5F30AA'
const APP_ID = 'org.examrecord.app'

// A development build loads its code from Metro, so it alone keeps the network permission.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development'

const DECLARED_BY_LIBRARIES = [
  ...(isDevelopmentBuild ? [] : ['INTERNET']),
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE'
]

const config: ExpoConfig = {
  name: 'Exam Record',
  slug: 'university-exam-record',
  version: '1.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PURPLE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true }
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: DECLARED_BY_LIBRARIES.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PURPLE }
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PURPLE },
  experiments: { baseUrl: process.env.WEB_BASE_URL, reactCompiler: true },
  // react-native-share's plugin stays out: it crashes the configuration, and sharing a file does not need it.
  plugins: [
    // iOS 27 stops an app at launch unless it adopts the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: PURPLE }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }]
  ]
}

/** expo-dev-client declares local network access in every iOS project, and only development needs it. */
const withoutLocalNetwork: ConfigPlugin = (base) =>
  withInfoPlist(base, (project) => {
    delete project.modResults.NSBonjourServices
    delete project.modResults.NSLocalNetworkUsageDescription
    return project
  })

/** Android's date dialog and text cursor take their colour from the native theme. */
const withAccentColor: ConfigPlugin = (base) =>
  withAndroidStyles(base, (project) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles
    const accent = {
      add: true,
      parent: getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary'
    }
    project.modResults = assignStylesValue(project.modResults, accent)
    return project
  })

export default withAccentColor(isDevelopmentBuild ? config : withoutLocalNetwork(config))
