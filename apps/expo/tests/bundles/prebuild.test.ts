import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { dependencies } from '../../package.json'
import { APP_FOLDER, runExpo } from '../../scripts/expo-cli'

const ROOT = join(APP_FOLDER, '../..')
const scratch = mkdtempSync(join(tmpdir(), 'saathi-prebuild-'))
const app = join(scratch, 'apps/expo')
const read = (path) => readFileSync(join(app, path), 'utf8')
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found)

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'locales', 'plugins']) {
    cpSync(join(APP_FOLDER, name), join(app, name), { recursive: true })
  }
  cpSync(join(ROOT, 'package.json'), join(scratch, 'package.json'))
  symlinkSync(join(ROOT, 'node_modules'), join(scratch, 'node_modules'), 'junction')
  await runExpo(
    ['prebuild', '--no-install'],
    { EXPO_PUBLIC_API_URL: 'https://saathi.example.org' },
    app,
  )
})
afterAll(() => rmSync(scratch, { recursive: true }))

test("Android asks only for what the app uses, its libraries' manifests included", () => {
  const libraries = Object.keys(dependencies)
    .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'))
  const tags = matches(
    [read('android/app/src/main/AndroidManifest.xml'), ...libraries].join(),
    /(<uses-permission[^>]*>)/g,
  )
  const nameOf = (tag) => matches(tag, /android:name="(?:android\.permission\.)?([^"]+)"/g)[0]
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf)
  const asked = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)))

  expect([...asked].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ])
})

test('iOS asks only for what the app uses, in English and in Hindi', () => {
  const plist = read('ios/Saathi/Info.plist')
  const asked = matches(plist, /<key>(\w+UsageDescription)<\/key>/g).sort()
  expect(asked).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
  expect(plist).not.toMatch(/UIBackgroundModes|Allow \$\(PRODUCT_NAME\)/)

  for (const [language, script] of [
    ['en', '[A-Z]'],
    ['hi', '\\p{Script=Devanagari}'],
  ]) {
    const texts = read(`ios/Saathi/Supporting/${language}.lproj/InfoPlist.strings`)
    expect(
      matches(texts, new RegExp(`(\\w+UsageDescription)"? = "${script}`, 'gu')).sort(),
    ).toEqual(asked)
  }
})

test("iOS is tied to the server's passkeys, and claims no push", () => {
  const entitlements = read('ios/Saathi/Saathi.entitlements')
  expect(entitlements).toContain('webcredentials:saathi.example.org')
  expect(entitlements).not.toContain('aps-environment')
})

test('both projects have the icon, the splash and the Hindi name', () => {
  const resources = 'android/app/src/main/res'
  expect(readdirSync(join(app, resources, 'mipmap-xxhdpi')).join()).toContain(
    'ic_launcher_monochrome',
  )
  expect(readdirSync(join(app, resources, 'drawable-xxhdpi'))).toContain('splashscreen_logo.png')
  expect(read(`${resources}/values-b+hi/strings.xml`)).toContain('साथी')
  expect(read('ios/Saathi/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png')
  expect(read('ios/Saathi/SplashScreen.storyboard')).toContain('SplashScreenLogo')
})
