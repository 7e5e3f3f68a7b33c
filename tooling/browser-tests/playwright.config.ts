import { execSync } from 'node:child_process'
import { defineConfig } from '@playwright/test'

/** Undefined leaves the choice to Playwright, which then uses its own download. */
function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH
  if (process.platform === 'win32') return undefined
  const lookUp = 'command -v chromium || command -v chromium-browser || true'
  return execSync(lookUp, { encoding: 'utf8' }).trim() || undefined
}

export default defineConfig({
  testMatch: '{specs,acceptance}/*.spec.ts',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
    reducedMotion: 'reduce',
    // A service worker would download the whole app again for every test.
    serviceWorkers: 'block',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--allow-loopback-in-peer-connection',
        '--disable-features=WebRtcHideLocalIpsWithMdns',
      ],
    },
  },
})
