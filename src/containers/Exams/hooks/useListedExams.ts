import { useEffect, useMemo, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import { searchByName } from '@/domain/examMatching'
import { newestFirst } from '@/domain/examOrder'
import { useRecord } from '@/store/record'
import { withRestored } from '@/store/recordStore'
import { LEAVE_MS } from '../components/Leaving'

/** The rows to draw. An exam that was just deleted stays among them while it animates out. */
export function useListedExams(query: string) {
  const exams = useRecord((state) => state.exams)
  const deletion = useRecord((state) => state.undoOffer)
  const [animatedOut, setAnimatedOut] = useState(deletion)
  const leaving = useReducedMotion() || deletion === animatedOut ? null : deletion

  useEffect(() => {
    if (!leaving) return
    const timer = setTimeout(() => setAnimatedOut(leaving), LEAVE_MS)
    return () => clearTimeout(timer)
  }, [leaving])

  const listed = useMemo(() => newestFirst(leaving ? withRestored(exams, leaving) : exams), [exams, leaving])
  const rows = useMemo(() => searchByName(listed, query), [listed, query])

  return {
    rows,
    leavingId: leaving?.exam.id,
    isEmpty: listed.length === 0,
    searchHides: (id: string) => !rows.some((exam) => exam.id === id)
  }
}
