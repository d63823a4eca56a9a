import { defineConfig } from '@playwright/test'
import { lightLaunchOptions } from './scripts/lib/chromium'

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/engines/**',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  globalSetup: './e2e/support/serveExport.ts',
  // `npm test` runs the journeys, and `.ci/run` adds the sweeps, which are all the other tests.
  projects: [
    { name: 'journeys', grep: /@journey/ },
    { name: 'sweeps', grepInvert: /@journey/ }
  ],
  use: {
    launchOptions: lightLaunchOptions(),
    // Each test would store the whole app again. The tests of working offline allow it.
    serviceWorkers: 'block',
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure'
  }
})
