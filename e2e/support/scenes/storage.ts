import { afterFailedRead, damaged, scene, shows, tapsLastButtonOf } from './steps'

export const storageScenes = {
  'damage notice': scene(damaged, shows('damaged-exams')),
  'discard question': scene(damaged, tapsLastButtonOf('damaged-exams'), shows('confirm-accept')),
  'unreadable notice': afterFailedRead(shows('unreadable')),
  'reset question': afterFailedRead(tapsLastButtonOf('unreadable'), shows('confirm-word'))
}
