import { type CalendarDay, EARLIEST_DAY } from '../calendarDay'
import { numberText, readWholeNumber, trimmedOrNull } from '../text'
import { validate } from '../validation'
import { type ExamDetails, GRADE_RANGE, SCORE_FIELDS, spellsLodeOf } from './exam'
import { examSchema } from './examSchema'

export type ExamDraft = Required<Omit<ExamDetails, 'credits' | 'grade' | 'notes' | 'dateUnknown'>> & {
  credits: string
  grade: string
  notes: string
  /** This is the stored day of an exam whose date is unknown. It is saved again for as long as `date` stays empty. */
  fallbackDate: CalendarDay | null
}

/** Credits and grade start empty, because a wrong default would silently skew the mean. */
export const blankDraft = (date: CalendarDay, courseYear = 1): ExamDraft => ({
  name: '',
  credits: '',
  date,
  fallbackDate: null,
  resultKind: 'grade',
  grade: '',
  lode: false,
  inAverage: true,
  replacesUngraded: false,
  courseYear,
  examType: 'mandatory',
  notes: ''
})

export const draftOf = (exam: ExamDetails): ExamDraft => ({
  name: exam.name,
  credits: numberText(exam.credits),
  date: exam.dateUnknown ? '' : exam.date,
  fallbackDate: exam.dateUnknown ? exam.date : null,
  resultKind: exam.resultKind,
  grade: numberText(exam.grade),
  lode: exam.lode,
  inAverage: exam.inAverage !== false,
  replacesUngraded: !!exam.replacesUngraded,
  courseYear: exam.courseYear,
  examType: exam.examType,
  notes: exam.notes ?? ''
})

const spellsLode = (grade: string) => spellsLodeOf(GRADE_RANGE.max, grade)

export const readGrade = (grade: string) => (spellsLode(grade) ? GRADE_RANGE.max : readWholeNumber(grade))

/** The switch keeps its place while another kind of result is chosen, but only a grade can be switched off. */
export const isDraftSwitchedOff = (draft: Pick<ExamDraft, 'resultKind' | 'inAverage'>) =>
  draft.resultKind === 'grade' && !draft.inAverage

export const readDraft = ({ fallbackDate, ...draft }: ExamDraft) => ({
  ...draft,
  date: draft.date || (fallbackDate ?? ''),
  dateUnknown: !draft.date && fallbackDate ? true : undefined,
  name: draft.name.trim(),
  credits: readWholeNumber(draft.credits),
  grade: readGrade(draft.grade),
  notes: trimmedOrNull(draft.notes),
  // Each switch is stored only where it applies and differs from its default.
  inAverage: isDraftSwitchedOff(draft) ? false : undefined,
  replacesUngraded: (draft.resultKind === 'riconosciuto' && draft.replacesUngraded) || undefined
})

export const allowsLode = (draft: Pick<ExamDraft, 'grade'>) => readGrade(draft.grade) === GRADE_RANGE.max

export function canBeRefused({ grade, lode }: ExamDraft) {
  const value = readGrade(grade)
  return value !== null && value >= GRADE_RANGE.min && value <= GRADE_RANGE.max && !lode
}

/** Keeps a typed `30L` and the lode switch in step, and clears lode on leaving 30. */
export function normalizeLode<Draft extends Pick<ExamDraft, 'grade' | 'lode'>>(
  draft: Draft,
  before: Draft
): Draft {
  if (!allowsLode(draft)) return { ...draft, lode: false }
  if (draft.grade === before.grade)
    return spellsLode(draft.grade) && !draft.lode ? { ...draft, grade: String(GRADE_RANGE.max) } : draft
  return { ...draft, lode: spellsLode(draft.grade) || (draft.lode && !spellsLode(before.grade)) }
}

export const normalizeDraft = (draft: ExamDraft, before = draft): ExamDraft =>
  normalizeLode(draft.resultKind === 'grade' ? draft : { ...draft, grade: '' }, before)

/** From an empty field, up starts at the lowest grade and down at the highest. */
export function stepGrade(grade: string, direction: 1 | -1): string {
  const { min, max } = GRADE_RANGE
  const current = readGrade(grade)
  if (current === null || Number.isNaN(current)) return String(direction > 0 ? min : max)
  const stepped = Math.min(max, Math.max(min, current + direction))
  return stepped === current ? grade : String(stepped)
}

const EFFECT_FIELDS = [...SCORE_FIELDS, 'date', 'dateUnknown'] as const
const effectSchema = examSchema.pick(EFFECT_FIELDS)

/** Returns the fields that move a figure or a deadline. It is null until they are all valid. */
export function scoreOf(draft: ExamDraft) {
  // The form opens empty, and yup is slow to build the errors that nobody would read.
  if (draft.credits === '') return null
  const exam = readDraft(draft)
  const fields = Object.fromEntries(EFFECT_FIELDS.map((field) => [field, exam[field]]))
  return validate(effectSchema, fields).value ?? null
}

export const partialDetails = (known: Partial<ExamDetails>): ExamDetails => ({
  ...readDraft(blankDraft(EARLIEST_DAY)),
  credits: 0,
  ...known
})
