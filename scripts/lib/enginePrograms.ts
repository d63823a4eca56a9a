import { findProgram } from './findProgram'

/** What the WebKit and Firefox tests need: each Debian package, and the names that its program may have. */
const PROGRAMS = {
  'webkit2gtk-driver': ['WebKitWebDriver'],
  'firefox-esr': ['firefox-esr', 'firefox'],
  xvfb: ['xvfb-run'],
  xauth: ['xauth'],
  'dbus-daemon': ['dbus-run-session']
}

type Package = keyof typeof PROGRAMS

export const missingPackages = () =>
  Object.entries(PROGRAMS).flatMap(([name, programs]) => (findProgram(...programs) ? [] : [name]))

export function programOf(name: Package) {
  const program = findProgram(...PROGRAMS[name])
  if (!program) throw new Error(`${name} is not installed. Use \`npm run test:engines\`.`)
  return program
}
