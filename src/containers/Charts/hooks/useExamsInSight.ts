import { useIsFocused } from '@react-navigation/native'
import { useState } from 'react'
import { useRecord } from '@/store/record'

/** The exams as they were when the screen was last in sight, so that changes made elsewhere cost it nothing. */
export function useExamsInSight() {
  const inSight = useIsFocused()
  const [seen, setSeen] = useState(() => useRecord.getState().exams)
  const exams = useRecord((state) => (inSight ? state.exams : seen))
  if (exams !== seen) setSeen(exams)
  return exams
}
