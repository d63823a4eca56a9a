import { useState } from 'react'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { normalizeLode, readGrade } from '@/domain/exams/examDraft'
import { optionalGrade } from '@/domain/exams/examSchema'
import { NOT_TRIED, type PlannedExam } from '@/domain/planned/plannedExam'
import { numberText } from '@/domain/text'
import { STRICT } from '@/domain/validation'
import { record } from '@/store/record'

type Draft = { grade: string; lode: boolean }

const isValid = ({ grade }: Draft) => optionalGrade.isValidSync(readGrade(grade), STRICT)

/** Stores each grade as it is stepped or typed. Text that is no grade stays in its field, and tries nothing. */
export function useTriedGrade({ id, grade, lode }: PlannedExam) {
  const [edit, setEdit] = useState<Draft>()
  const [hasLeft, setLeft] = useState(false)
  const draft = edit ?? { grade: numberText(grade), lode }

  async function change(changes: Partial<Draft>) {
    const next = normalizeLode({ ...draft, ...changes }, draft)
    setEdit(next)
    setLeft(false)
    const tried = isValid(next) ? { grade: readGrade(next.grade), lode: next.lode } : NOT_TRIED
    const saved = await withErrorToast(record.editPlanned(id, tried))
    if (!saved || isValid(next)) setEdit((latest) => (latest === next ? undefined : latest))
  }

  return { draft, change, isInvalid: hasLeft && !isValid(draft), onBlur: () => setLeft(true) }
}
