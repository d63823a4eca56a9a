import { scene, shows } from './steps'

export const appScenes = {
  'error in a screen': scene({}, (student) => student.plantError(), 'add-first-exam', shows('crash'))
}
