import { execFileSync, type ExecFileSyncOptions } from 'node:child_process'

/** Without these, Expo's command line contacts its servers and downloads DevTools. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' }

export function runExpo(
  args: string[],
  options: Pick<ExecFileSyncOptions, 'cwd' | 'stdio'> & { env?: object } = {}
) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    ...options,
    env: { ...OFFLINE, ...process.env, ...options.env }
  })
}
