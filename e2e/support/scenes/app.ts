import { scene, shows } from './steps'

const lazyFile = (answer) => (student) => student.page.route('**/lazyScreens-*', answer)

const after = (prepare, play) => async (student) => {
  await prepare(student)
  await play(student)
}

export const asSafari = (student) =>
  student.page.addInitScript(() => Object.assign(navigator, { standalone: false }))

export const appScenes = {
  'install hint': after(asSafari, scene({}, shows('install-hint'))),
  'screen that did not download': after(
    lazyFile((route) => route.fulfill({ contentType: 'text/javascript', body: '' })),
    scene({}, 'add-first-exam', shows('download-failed'))
  ),
  'error in a screen': scene({}, (student) => student.plantError(), 'add-first-exam', shows('crash'))
}
