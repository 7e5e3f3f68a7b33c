import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { runExpo } from '../../scripts/expo-cli'

const SERVER_URL = 'https://saathi.example.org'
const folder = mkdtempSync(join(tmpdir(), 'saathi-bundles-'))
// Hermes's compiler is published for x64 Linux, and not for Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []

const exportFor = (platforms, serverUrl, output) =>
  runExpo(
    [
      'export',
      ...platforms.flatMap((name) => ['--platform', name]),
      '--output-dir',
      join(folder, output),
      ...bytecodeFlags,
    ],
    { EXPO_PUBLIC_API_URL: serverUrl, NODE_ENV: 'production' },
  )

beforeAll(() => exportFor(['ios', 'android'], SERVER_URL, 'release'))
afterAll(() => rmSync(folder, { recursive: true }))

test.each(['ios', 'android'])(
  'the %s bundle holds the whole app and its server, and no stand-in',
  (platform) => {
    const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'release/metadata.json'), 'utf8'))
    const bundle = readFileSync(join(folder, 'release', fileMetadata[platform].bundle))
    console.log(`${platform} bundle: ${(bundle.length / 1e6).toFixed(2)} MB`)

    const holds = (text) => bundle.includes(text)
    expect(
      [SERVER_URL, '/moderation/reports', 'WebRTCModule', 'ExpoSecureStore'].filter(
        (text) => !holds(text),
      ),
    ).toEqual([])
    expect(['Hello from Ravi', 'service-worker.js'].filter(holds)).toEqual([])
  },
)
