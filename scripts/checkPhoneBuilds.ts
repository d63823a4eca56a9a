// Checks what can be checked of the phone builds without Apple's or Google's SDK.
import assert from 'node:assert/strict'
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, test } from 'node:test'
import { runExpo } from './lib/expoCli'
import { copyProject } from './lib/scratchProject'

const TEAM_ID = 'ABCDE12345'

const scratch = mkdtempSync(join(tmpdir(), 'exam-record-phones-'))
after(() => rmSync(scratch, { recursive: true }))

const filesUnder = (folder: string) => readdirSync(folder, { recursive: true, encoding: 'utf8' })

function prebuild(variant: 'release' | 'development') {
  const project = join(scratch, variant)
  copyProject(project, ['app.config.ts', 'assets'])
  runExpo(['prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: { APP_VARIANT: variant, APPLE_TEAM_ID: TEAM_ID }
  })
  const read = (path: string) => readFileSync(join(project, path), 'utf8')
  return {
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    styles: read('android/app/src/main/res/values/styles.xml'),
    colors: read('android/app/src/main/res/values/colors.xml'),
    strings: read('android/app/src/main/res/values/strings.xml'),
    gradle: read('android/app/build.gradle'),
    gradleProperties: read('android/gradle.properties'),
    podProperties: read('ios/Podfile.properties.json'),
    xcodeProject: read('ios/ExamRecord.xcodeproj/project.pbxproj'),
    plist: read('ios/ExamRecord/Info.plist')
  }
}

let releaseProject: ReturnType<typeof prebuild> | undefined
const release = () => (releaseProject ??= prebuild('release'))

function permissionsIn(manifest: string, { removed }: { removed: boolean }) {
  const tags = manifest.match(/<uses-permission[^>]*>/g) ?? []
  return tags
    .filter((tag) => tag.includes('tools:node="remove"') === removed)
    .map((tag) => /name="([^"]+)"/.exec(tag)?.[1])
}

/** Gradle merges these into the app's manifest, unless that removes them. */
function permissionsOfLibraries() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8')) as { packages: object }
  return Object.keys(packages)
    .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((path) => permissionsIn(readFileSync(path, 'utf8'), { removed: false }))
}

test('the iOS and Android bundles export, with one icon font', () => {
  const output = join(scratch, 'bundles')
  // Hermes ships no compiler for Linux on Arm.
  const hasHermes = !(process.platform === 'linux' && process.arch === 'arm64')
  const platforms = ['--platform', 'ios', '--platform', 'android']
  runExpo(['export', ...platforms, '--output-dir', output, ...(hasHermes ? [] : ['--no-bytecode'])], {
    stdio: 'pipe'
  })

  const bundles = filesUnder(output).filter((path) => path.endsWith(hasHermes ? '.hbc' : '.js'))
  assert.equal(bundles.length, 2)
  assert.equal(readFileSync(join(output, 'metadata.json'), 'utf8').match(/"ext":"ttf"/g)?.length, 2)
})

test('a release asks for no permission and stays out of cloud backup', () => {
  const { manifest, plist } = release()
  const removed = permissionsIn(manifest, { removed: true })
  assert.deepEqual(permissionsIn(manifest, { removed: false }), [])
  assert.deepEqual(
    permissionsOfLibraries().filter((name) => !removed.includes(name)),
    []
  )
  assert.match(manifest, /android:allowBackup="false"/)
  assert.doesNotMatch(plist, /UsageDescription|NSBonjourServices/)
  assert.match(plist, /<key>RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/)
})

test('a release has the package’s version, and build numbers that follow from it', () => {
  const { gradle, plist } = release()
  const { version } = JSON.parse(readFileSync('package.json', 'utf8')) as { version: string }
  // A third digit in the minor or patch number would give two versions the same build number.
  assert.match(version, /^\d+\.\d\d?\.\d\d?$/)
  const build = String(Number(version.replace(/\.(\d+)/g, (_, part: string) => part.padStart(2, '0'))))
  const inPlist = (key: string) => new RegExp(`<key>${key}</key>\\s*<string>(.*)<`).exec(plist)?.[1]
  assert.deepEqual([inPlist('CFBundleShortVersionString'), inPlist('CFBundleVersion')], [version, build])
  assert.deepEqual(/versionCode (\d+)\s+versionName "(.*)"/.exec(gradle)?.slice(1), [build, version])
})

test('a release is signed with the builder’s own key and team', () => {
  const { gradle, xcodeProject } = release()
  assert.match(gradle, /signingConfigs \{\s*release \{[^}]*storeFile file\(EXAM_RECORD_STORE_FILE\)/)
  const signedWith = [...gradle.matchAll(/(\w+) \{\s*signingConfig signingConfigs\.(\w+)/g)]
  assert.deepEqual(
    signedWith.map(([, buildType, key]) => `${buildType}: ${key}`),
    ['debug: debug', 'release: release']
  )
  assert.equal(gradle.match(/signingConfigs\.debug/g)?.length, 1)
  assert.match(xcodeProject, new RegExp(`DEVELOPMENT_TEAM = "?${TEAM_ID}`))
})

test('a release has no development settings, and declares that it needs no export licence', () => {
  const { manifest, plist, gradleProperties, podProperties } = release()
  assert.doesNotMatch(manifest + plist, /exp\+|NSAllowsLocalNetworking|RCTMetroPort|usesCleartextTraffic/)
  assert.match(gradleProperties, /EX_DEV_CLIENT_NETWORK_INSPECTOR=false/)
  assert.match(podProperties, /"EX_DEV_CLIENT_NETWORK_INSPECTOR": "false"/)
  assert.match(plist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/)
})

test('the iOS app adopts the scene life cycle, without which iOS 27 stops it at launch', () => {
  assert.match(
    release().plist,
    /<key>UIApplicationSceneManifest<\/key>[^]*<key>UISceneDelegateClassName<\/key>/
  )
})

test('the system’s own dialogs are light, and purple on Android', () => {
  const { plist, strings, styles, colors } = release()
  assert.match(plist, /<key>UIUserInterfaceStyle<\/key>\s*<string>Light</)
  assert.match(strings, /name="expo_system_ui_user_interface_style"[^>]*>light</)
  assert.match(styles, /name="colorAccent">@color\/colorPrimary</)
  assert.match(colors, /name="colorPrimary">#5F30AA</)
})

test('a development build can reach Metro', () => {
  const { manifest, plist } = prebuild('development')
  assert.deepEqual(permissionsIn(manifest, { removed: false }), ['android.permission.INTERNET'])
  assert.match(plist, /NSLocalNetworkUsageDescription/)
  assert.match(plist, /NSAllowsLocalNetworking/)
  for (const project of [manifest, plist]) assert.match(project, /exp\+university-exam-record/)
})
