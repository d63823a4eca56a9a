// Runs e2e/engines against dist/. Further arguments go to Playwright's test runner.
import { spawnSync } from 'node:child_process'
import { canInstallPackages, installPackages } from './lib/debian'
import { missingPackages } from './lib/enginePrograms'

const missing = missingPackages()
if (missing.length > 0 && !canInstallPackages()) {
  console.error(`These tests need Linux, and the programs of these Debian packages: ${missing.join(' ')}`)
  process.exit(1)
}
if (missing.length > 0) installPackages(missing, { recommended: false })

// WebKitGTK has no headless mode, so it gets a screen and a session bus of its own.
const desktop = ['--auto-servernum', '--server-args=-screen 0 1024x2048x24', 'dbus-run-session', '--']
const tests = ['npx', 'playwright', 'test', '--config', 'e2e/engines', ...process.argv.slice(2)]
process.exitCode = spawnSync('xvfb-run', [...desktop, ...tests], { stdio: 'inherit' }).status ?? 1
