import { appScenes } from './app'
import { chartsScenes } from './charts'
import { degreesScenes } from './degrees'
import { filesScenes } from './files'
import { formsScenes } from './forms'
import { graduationScenes } from './graduation'
import { homeScenes } from './home'
import { importingScenes } from './importing'
import { listScenes } from './list'
import { savingScenes } from './saving'
import { storageScenes } from './storage'
import { termScenes } from './term'

/** Every screen and dialog, by name. */
export const SCENES = {
  ...appScenes,
  ...chartsScenes,
  ...degreesScenes,
  ...filesScenes,
  ...formsScenes,
  ...graduationScenes,
  ...homeScenes,
  ...importingScenes,
  ...listScenes,
  ...savingScenes,
  ...storageScenes,
  ...termScenes
}
