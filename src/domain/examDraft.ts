import type { CalendarDay } from './calendarDay'
import { type ExamDetails, type ExamScore, GRADE_RANGE } from './exam'
import { examRules } from './examRules'
import { numberText, readWholeNumber, trimmedOrNull } from './text'

/** An exam as the form holds it, with typed fields as their text. */
export type ExamDraft = Omit<ExamDetails, 'credits' | 'grade' | 'notes'> & {
  credits: string
  grade: string
  notes: string
}

/** Credits and grade start empty, because a wrong default would silently skew the mean. */
export const blankDraft = (
  date: CalendarDay,
  previous?: Pick<ExamDetails, 'courseYear' | 'examType'>
): ExamDraft => ({
  name: '',
  credits: '',
  resultKind: 'grade',
  grade: '',
  lode: false,
  date,
  courseYear: previous?.courseYear ?? 1,
  examType: previous?.examType ?? 'mandatory',
  notes: ''
})

export const draftOf = (exam: ExamDetails): ExamDraft => ({
  ...blankDraft(exam.date, exam),
  name: exam.name,
  credits: numberText(exam.credits),
  resultKind: exam.resultKind,
  grade: numberText(exam.grade),
  lode: exam.lode,
  notes: exam.notes ?? ''
})

export const readDraft = (draft: ExamDraft) => ({
  ...draft,
  name: draft.name.trim(),
  credits: readWholeNumber(draft.credits),
  grade: readWholeNumber(draft.grade),
  notes: trimmedOrNull(draft.notes)
})

export const allowsLode = (draft: ExamDraft) => readWholeNumber(draft.grade) === GRADE_RANGE.max

/** Leaving Grade clears the grade, and leaving 30 clears lode. */
export function settleDraft(draft: ExamDraft): ExamDraft {
  const settled = draft.resultKind === 'grade' ? draft : { ...draft, grade: '' }
  return allowsLode(settled) ? settled : { ...settled, lode: false }
}

/** From an empty field, up starts at the lowest grade and down at the highest. */
export function stepGrade(grade: string, direction: 1 | -1): string {
  const { min, max } = GRADE_RANGE
  const current = readWholeNumber(grade)
  if (current === null || Number.isNaN(current)) return String(direction > 0 ? min : max)
  return String(Math.min(max, Math.max(min, current + direction)))
}

/** Null until the draft has the credits and result that the statistics need. */
export function scoreOf(draft: ExamDraft): ExamScore | null {
  const { credits, resultKind, grade, lode } = readDraft(draft)
  if (credits === null || examRules.credits({ credits }) || examRules.grade({ resultKind, grade }))
    return null
  return { credits, resultKind, grade, lode }
}
