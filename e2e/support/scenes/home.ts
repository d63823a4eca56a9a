import { filled, scene, shows } from './steps'

export const homeScenes = {
  'empty Home': scene({}),
  Home: scene(filled),
  'a statistic’s working': scene(filled, 'stat-weightedBase', shows('working'))
}
