import type { ExpoConfig } from 'expo/config'
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidStyles,
  withAppBuildGradle,
  withInfoPlist
} from 'expo/config-plugins'
import { version } from './package.json'

const PURPLE = '#5F30AA'
const APP_ID = 'org.examrecord.app'

// The stores want a higher number with each upload, so version 1.2.3 is build 10203.
const buildNumber = version.split('.').reduce((number, part) => number * 100 + Number(part), 0)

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
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  primaryColor: PURPLE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true }
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    blockedPermissions: DECLARED_BY_LIBRARIES.map((name) => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: PURPLE }
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: PURPLE },
  experiments: { baseUrl: process.env.WEB_BASE_URL, reactCompiler: true },
  // react-native-share's plugin stays out: it crashes the configuration, and sharing a file does not need it.
  plugins: [
    [
      'expo-build-properties',
      {
        android: { networkInspector: isDevelopmentBuild },
        // iOS 27 stops an app at launch unless it adopts the scene life cycle.
        ios: { networkInspector: isDevelopmentBuild, enableSceneSupport: true }
      }
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: PURPLE }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }]
  ]
}

/** Every generated iOS project may reach Metro on the local network, which only development needs. */
const withoutLocalNetwork: ConfigPlugin = (base) =>
  withInfoPlist(base, (project) => {
    delete project.modResults.NSBonjourServices
    delete project.modResults.NSLocalNetworkUsageDescription
    delete project.modResults.NSAppTransportSecurity
    delete project.modResults.RCTMetroPort
    return project
  })

const RELEASE_KEY = `
        release {
            if (project.hasProperty('EXAM_RECORD_STORE_FILE')) {
                storeFile file(EXAM_RECORD_STORE_FILE)
                storePassword EXAM_RECORD_STORE_PASSWORD
                keyAlias EXAM_RECORD_KEY_ALIAS
                keyPassword EXAM_RECORD_KEY_PASSWORD
            }
        }`

/** The generated project signs a release with the public debug key. This takes the builder's own from Gradle's properties. */
const withReleaseSigning: ConfigPlugin = (base) =>
  withAppBuildGradle(base, (project) => {
    const { contents } = project.modResults
    if (contents.includes(RELEASE_KEY)) return project
    project.modResults.contents = contents
      .replace(
        /(buildTypes \{[^]*?release \{)[^}]*?signingConfigs\.debug/,
        '$1\n            signingConfig signingConfigs.release'
      )
      .replace('signingConfigs {', `$&${RELEASE_KEY}`)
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

export default withAccentColor(isDevelopmentBuild ? config : withReleaseSigning(withoutLocalNetwork(config)))
