import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { canInstallPackages, installPackages } from './debian'
import { findProgram } from './findProgram'

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome']
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'

const FEATURES_OFF = [
  // Every window would load the address bar's two hidden pages, which take as much CPU as a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, so it repeats those that call other hosts or upset a test.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  'PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose'
]

function findBrowser(names = BROWSER_NAMES): string | undefined {
  return (
    process.env.CHROME_PATH ||
    findProgram(...names) ||
    [MAC_CHROME, chromium.executablePath()].find(existsSync)
  )
}

function installBrowser() {
  if (canInstallPackages()) installPackages(['chromium', 'chromium-headless-shell'])
  else execSync('npx playwright install chromium', { stdio: 'inherit' })
}

/** Playwright's launch options for the browser in CHROME_PATH or on PATH. Installs one if there is none. */
export function browserLaunchOptions() {
  if (!findBrowser()) installBrowser()
  return { executablePath: findBrowser(), args: [`--disable-features=${FEATURES_OFF.join(',')}`] }
}

/** The same engine without the browser's own windows, where it is installed. It takes a quarter less CPU. */
export const lightLaunchOptions = () => ({
  ...browserLaunchOptions(),
  executablePath: findBrowser(['chromium-headless-shell', ...BROWSER_NAMES])
})
