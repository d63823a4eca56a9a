import { useIsFocused } from '@react-navigation/native'
import { Activity, useEffect, useState } from 'react'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { ExamForm } from '@/containers/ExamForm'
import { whenIdle } from '@/services/scheduling'

/**
 * Renders the form once out of sight, because half of its first opening goes on loading and compiling its code.
 * A hidden Activity runs no effects and gives way to any tap. The copy is not kept, as its defaults would go stale.
 */
export function ExamFormWarmUp() {
  const [isDone, setDone] = useState(false)
  const isFocused = useIsFocused()
  useEffect(() => whenIdle(() => setDone(true)), [])
  if (isDone || !isFocused) return null
  return (
    <Activity mode="hidden">
      <ScreenErrorBoundary>
        <ExamForm onDone={() => undefined} />
      </ScreenErrorBoundary>
    </Activity>
  )
}
