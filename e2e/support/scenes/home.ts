import { thirdYear } from '../graduation'
import { filled, scene, shows } from './steps'

export const homeScenes = {
  'empty Home': scene({}),
  Home: scene(filled),
  'Home with everything in use': scene(thirdYear(), shows('card-start')),
  'Home with all the credits': scene(
    { ...filled, profile: { requiredCredits: 30 } },
    shows('home-graduated')
  ),
  'a statistic’s working': scene(filled, 'stat-weightedBase', shows('working'))
}
