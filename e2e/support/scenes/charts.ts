import { career } from '../samples'
import { scene, shows } from './steps'

export const chartsScenes = {
  'chart hint': scene({ tab: 'charts' }, shows('chart-hint')),
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map((number) => [
      `chart ${number}`,
      scene({ exams: career(), tab: 'charts' }, `chart-${number}`, shows('chart-plot'))
    ])
  )
}
