import { defineConfig } from '@playwright/test'
import type { EngineOption } from './support/test'

// Playwright only runs the tests here. It drives no browsers but its own patched builds of these two.
export default defineConfig<object, EngineOption>({
  outputDir: '../../test-results/engines',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  projects: [
    // Two windows on one screen would take the focus and the clipboard from each other.
    { name: 'webkit', workers: 1, use: { engineName: 'webkit' } },
    { name: 'firefox', use: { engineName: 'firefox' } }
  ]
})
