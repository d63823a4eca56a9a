import { filled, scene, shows } from './steps'

const lazyFile = (answer) => (student) => student.page.route('**/lazyScreens-*', answer)

const after = (prepare, play) => async (student) => {
  await prepare(student)
  await play(student)
}

/** Gives `navigator` these values from the next start. */
export const posingAs = (values) => (student) =>
  student.page.addInitScript((entries) => {
    for (const [name, value] of entries) Object.defineProperty(navigator, name, { value, writable: true })
  }, Object.entries(values))

export const asSafari = posingAs({ standalone: false })
export const asFirefox = posingAs({
  userAgent: 'Mozilla/5.0 (Android 16; Mobile; rv:153.0) Gecko/153.0 Firefox/153.0'
})
export const INSTALLED_IPHONE = { standalone: true, maxTouchPoints: 5 }

export const appScenes = {
  'install hint': after(asSafari, scene({}, shows('install-hint'))),
  'hint to protect the storage': after(asFirefox, scene(filled, shows('keep-hint'))),
  'question about a sent backup': after(
    posingAs({ ...INSTALLED_IPHONE, canShare: null }),
    scene({ ...filled, tab: 'profile' }, 'open-backups', 'backup-share', shows('confirm-accept'))
  ),
  'screen that did not download': after(
    lazyFile((route) => route.fulfill({ contentType: 'text/javascript', body: '' })),
    scene({}, 'add-first-exam', shows('download-failed'))
  ),
  'error in a screen': scene({}, (student) => student.plantError(), 'add-first-exam', shows('crash'))
}
