import { useFormik } from 'formik'
import { FlatList } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Menu, Modal } from 'react-native-paper'
import Animated from 'react-native-reanimated'
import { Svg } from 'react-native-svg'
import { warmUpDateInput } from '@/components/form/DateInput'
import { Charts } from '@/containers/Charts'
import { ExamForm } from '@/containers/ExamForm'
import { Exams } from '@/containers/Exams'
import { paperTheme } from '@/theme/paperTheme'

const PAUSE_MS = 20

// Metro runs a module when it is first named, which for these would be in the middle of a tap.
const STEPS = [
  () => Animated,
  () => [Gesture, GestureDetector],
  () => FlatList,
  () => useFormik,
  () => warmUpDateInput(),
  () => [paperTheme, Modal, Menu],
  () => Svg,
  () => Exams,
  () => ExamForm,
  () => Charts
]

/** Runs the large libraries and the everyday screens' modules one at a time, with room for a tap between them. */
export async function warmUp() {
  for (const run of STEPS) {
    await new Promise((resolve) => setTimeout(resolve, PAUSE_MS))
    run()
  }
}
