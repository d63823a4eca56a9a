import { breakCopyOnce } from '../secondCopy'
import { afterFailedRead, damaged, scene, shows, tapsLastButtonOf } from './steps'

export const storageScenes = {
  'damage notice': scene(damaged, shows('damaged-exams')),
  'discard question': scene(damaged, tapsLastButtonOf('damaged-exams'), shows('confirm-accept')),
  'unreadable notice': afterFailedRead(shows('unreadable')),
  'second copy notice': async (student) => {
    await breakCopyOnce(student.page)
    await scene({}, shows('copy-unreadable'))(student)
  },
  'reset question': afterFailedRead(tapsLastButtonOf('unreadable'), shows('confirm-word'))
}
