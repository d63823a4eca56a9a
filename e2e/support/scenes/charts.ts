import { anExam, career } from '../samples'
import { filled, scene, shows } from './steps'

const charts = { exams: career(), tab: 'charts' }

export const chartsScenes = {
  'chart hint': scene({ tab: 'charts' }, shows('chart-hint')),
  'chart without a mean': scene(
    { exams: [anExam({ inAverage: false })], tab: 'charts' },
    shows('chart-hint')
  ),
  ...Object.fromEntries(
    [1, 2, 3, 4, 5, 6].map((number) => [
      `chart ${number}`,
      scene(charts, `chart-${number}`, shows('chart-plot'))
    ])
  ),
  'point of a line': scene({ ...filled, tab: 'charts' }, 'chart-6', shows('chart-point')),
  'exams of a bar': scene({ ...filled, tab: 'charts' }, 'chart-3', 'chart-next', shows('chart-exam'))
}
