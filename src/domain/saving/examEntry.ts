import isEqual from 'fast-deep-equal'
import type { CalendarDay } from '../calendarDay'
import type { DegreeValues } from '../degrees/degree'
import { type Attempt, joinAttempts, withoutAttempts } from '../exams/attempt'
import type { Exam } from '../exams/exam'
import { draftOf, type ExamDraft, partialDetails, normalizeDraft } from '../exams/examDraft'
import { nameKey, namesakesOf } from '../exams/examMatching'
import { searchByName } from '../exams/examSearch'
import type { ExamLists, PlannedExam } from '../planned/plannedExam'
import { unansweredDay } from '../planned/sittings'
import { readWholeNumber } from '../text'
import { type Link, linkedAttempts, linkedCourse, linkedNotes, NO_LINK } from './link'
import {
  closestFirst,
  creditsGained,
  creditsUncovered,
  exceedsDegree,
  plannedNamed,
  similarPlanned
} from './linkRules'

export type LinkTarget = Pick<Link, 'planned' | 'replaced'>

type Linking = {
  target: LinkTarget
  /** The link follows the name until the student chooses one. */
  isChosen: boolean
  /** Changing the link goes back to these fields, which are as they would be without one, before it fills any in. */
  unlinked: ExamDraft
  /** No link fills in the fields that the student has set. */
  typed: readonly string[]
}

export type ExamEntry = ExamDraft & {
  /** Tells whether a pass with fewer credits ends the exam to take, instead of leaving the others. */
  endsPlanned: boolean
  removedAttempts: readonly Attempt[]
  linking: Linking
}

export type EntryContext = ExamLists & { today: CalendarDay; original?: Exam }

export const fieldsOf = ({ endsPlanned, removedAttempts, linking, ...draft }: ExamEntry): ExamDraft => draft

export const entryOf = (draft: ExamDraft): ExamEntry => ({
  ...draft,
  endsPlanned: false,
  removedAttempts: [],
  linking: { target: NO_LINK, isChosen: false, unlinked: draft, typed: [] }
})

export const isEdited = (entry: ExamEntry, initial: ExamEntry) =>
  entry.removedAttempts.length > 0 || !isEqual(fieldsOf(entry), fieldsOf(initial))

const sizeOf = ({ name, credits }: ExamDraft) => ({ name, credits: readWholeNumber(credits) || 0 })

/** An edit can pass an exam to take only under a new name, or with more credits. */
export const canLink = (draft: ExamDraft, original?: Exam) =>
  !original || nameKey(draft.name) !== nameKey(original.name) || sizeOf(draft).credits > original.credits

const pick = (draft: ExamDraft, fields: readonly string[]) =>
  Object.fromEntries(Object.entries(draft).filter(([field]) => fields.includes(field)))

/** A recorded exam has all its fields already, so a link fills in only those of a new one. */
function filledBy(target: LinkTarget, { today, original }: EntryContext): Partial<ExamDraft> {
  if (original) return {}
  const date = target.planned && unansweredDay(target.planned, today)
  // Saving joins the linked notes to the student's own, so they stay out of the field.
  const { notes, ...course } = linkedCourse(target)
  return { ...pick(draftOf(partialDetails(course)), Object.keys(course)), ...(date && { date }) }
}

function relink(entry: ExamEntry, changes: Partial<Linking>, context: EntryContext): ExamEntry {
  const linking = { ...entry.linking, ...changes }
  const { unlinked, target, typed } = linking
  const draft = normalizeDraft({ ...unlinked, ...filledBy(target, context), ...pick(entry, typed) })
  return { ...entry, ...draft, endsPlanned: false, linking }
}

export function normalizeEntry(
  entry: ExamEntry,
  before: ExamEntry,
  edited: string[],
  context: EntryContext
): ExamEntry {
  // A grade says which kind of result the student means.
  const typed = [
    ...new Set([...entry.linking.typed, ...edited, ...(edited.includes('grade') ? ['resultKind'] : [])])
  ]
  const normalized = { ...entry, ...normalizeDraft(entry, before), linking: { ...entry.linking, typed } }
  const { target, isChosen } = entry.linking
  const { planned, original } = context
  if (!canLink(entry, original)) return relink(normalized, { target: NO_LINK, isChosen: false }, context)

  const keepsTarget = isChosen || (target.planned && nameKey(target.planned.name) === nameKey(entry.name))
  const mayLink = entry.name !== before.name || !canLink(before, original)
  if (keepsTarget || !mayLink) return normalized
  const named = plannedNamed(planned, entry.name)
  return relink(normalized, { target: named ? { planned: named } : NO_LINK }, context)
}

/** A suggestion types the name and the credits for the student, so the link still follows the name. */
export function withSuggestion(entry: ExamEntry, planned: PlannedExam, context: EntryContext) {
  const typed = entry.linking.typed.filter((field) => field !== 'name' && field !== 'credits')
  return relink(entry, { target: { planned }, isChosen: false, typed }, context)
}

/** A field that the student has emptied is open to the link, and a retake keeps the recorded spelling of its name. */
export function withChosenLink(entry: ExamEntry, target: LinkTarget, context: EntryContext) {
  const open = [
    ...(entry.name.trim() === '' || target.replaced ? ['name'] : []),
    ...(entry.credits === '' ? ['credits'] : [])
  ]
  const { typed, unlinked } = entry.linking
  return relink(
    entry,
    {
      target,
      isChosen: true,
      unlinked: { ...unlinked, ...pick(entry, typed) },
      typed: typed.filter((field) => !open.includes(field))
    },
    context
  )
}

/** An answer to Save's question saves at once, so the linked sitting's day must not replace the date that the form showed. */
export const withAnsweredLink = (entry: ExamEntry, target: LinkTarget, context: EntryContext) =>
  withChosenLink(
    { ...entry, linking: { ...entry.linking, typed: [...entry.linking.typed, 'date'] } },
    target,
    context
  )

export const replaceable = ({ name }: ExamDraft, { exams, original }: EntryContext) =>
  original ? [] : namesakesOf(exams, name)

/** Replacing a recorded exam also removes an exam to take of that name, which stood for the retake. */
export function retakeOf(replaced: Exam, { linking }: ExamEntry, { planned }: ExamLists): LinkTarget {
  const namesakes = namesakesOf(planned, replaced.name)
  return { replaced, planned: namesakes.find(({ id }) => id === linking.target.planned?.id) ?? namesakes[0] }
}

/** Returns the credits of the linked exam to take that the entry does not cover, which the student keeps or gives up. */
export function creditsShort(entry: ExamEntry, original?: Exam) {
  const { planned, replaced } = entry.linking.target
  const size = sizeOf(entry)
  return planned && !replaced && size.credits > 0 ? creditsUncovered(planned, size, original) : 0
}

export const linkOf = (entry: ExamEntry, original?: Exam): Link => ({
  ...entry.linking.target,
  creditsLeft: entry.endsPlanned ? 0 : creditsShort(entry, original)
})

/** Tells whether neither the student nor the name has decided the link. A recorded name means no link, since names may repeat. */
function isLinkOpen(entry: ExamEntry, { exams, planned, original }: EntryContext) {
  const { target, isChosen } = entry.linking
  if (planned.length === 0 || isChosen || target.planned || !canLink(entry, original)) return false
  const isRecorded = namesakesOf(exams, entry.name).some(({ id }) => id !== original?.id)
  return !isRecorded || namesakesOf(planned, entry.name).length > 0
}

/** A module that is only renamed has nothing more to take off its remainder. */
const passable = (entry: ExamEntry, { planned, original }: EntryContext) =>
  original ? planned.filter((exam) => creditsGained(sizeOf(entry), original, exam) > 0) : planned

export const linkOptions = (entry: ExamEntry, context: EntryContext) =>
  closestFirst(passable(entry, context), sizeOf(entry))

export const doubtsOf = (entry: ExamEntry, context: EntryContext) =>
  isLinkOpen(entry, context) ? similarPlanned(passable(entry, context), sizeOf(entry)) : []

export type LinkQuestion = 'similar' | 'surplus'

/** Returns why Save would ask about the link, if it would. `saved` holds the lists as saving without one leaves them. */
export function linkQuestionOf(
  entry: ExamEntry,
  context: EntryContext,
  degree: DegreeValues,
  saved?: ExamLists
): LinkQuestion | undefined {
  if (!isLinkOpen(entry, context)) return undefined
  if (doubtsOf(entry, context).length > 0) return 'similar'
  return saved && exceedsDegree(saved, degree) && !exceedsDegree(context, degree) ? 'surplus' : undefined
}

/** Until the student has moved on to the credits, a suggestion saves typing both those and the name. */
export function suggestionsOf({ name, credits, linking }: ExamEntry, { planned, original }: EntryContext) {
  const isOpen = !linking.target.planned && !linking.isChosen && !original && credits === ''
  return isOpen ? searchByName(planned, name) : []
}

/** Returns what the exam keeps beside its fields: the notes of the linked exam, and the earlier attempts. It is null if there are none. */
export function historyOf(entry: ExamEntry, original?: Exam) {
  const link = linkOf(entry, original)
  const notes = linkedNotes(link)
  const attempts = withoutAttempts(
    joinAttempts(original?.attempts ?? [], linkedAttempts(link)),
    entry.removedAttempts
  )
  return notes === null && attempts.length === 0 ? null : { notes, attempts }
}
