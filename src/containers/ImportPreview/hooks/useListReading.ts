import { useEffect, useState } from 'react'
import type { Answers } from '@/domain/importing/answers'
import type { ParsedList } from '@/domain/importing/apply/applyAnswers'
import { type Progress, parseList } from '@/domain/importing/parseList'
import { currentRecord } from '@/store/record'

type Reading = { answers: Answers; list?: ParsedList; error?: unknown }

/** Reads the list again after each answer. Meanwhile the last reading stays, with `isStale` set. */
export function useListReading(text: string, answers: Answers) {
  const [reading, setReading] = useState<Reading>()
  const [progress, setProgress] = useState<Progress>()

  useEffect(() => {
    let wanted = true
    const context = { now: new Date(), enrolmentYear: currentRecord().profile.enrolmentYear }
    // A reading that is no longer wanted is never resumed.
    const pause = (done: Progress) =>
      new Promise<void>((resume) => {
        setProgress(done)
        setTimeout(() => wanted && resume())
      })
    parseList(text, answers, context, pause).then(
      (list) => wanted && setReading({ answers, list }),
      (error: unknown) => wanted && setReading({ answers, error })
    )
    return () => {
      wanted = false
    }
  }, [text, answers])

  return { list: reading?.list, error: reading?.error, progress, isStale: reading?.answers !== answers }
}
