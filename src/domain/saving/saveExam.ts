import type { CalendarDay } from '../calendarDay'
import { examChanges, withId, withItem } from '../changes'
import { type Attempt, attemptOf, joinAttempts, MAX_ATTEMPTS, withoutAttempts } from '../exams/attempt'
import { joinNotes, withoutCourse } from '../exams/course'
import { type Exam, type ExamDetails, NOTES_MAX_LENGTH } from '../exams/exam'
import { areSimilar } from '../exams/examMatching'
import { type ExamLists, type PlannedExam, plannedFrom } from '../planned/plannedExam'
import { answeredAttempts, sittingAfter, withAttempt } from '../planned/sittings'
import { fitsLength } from '../validation'
import { currentLink, type Link, linkedAttempts, linkedNotes, NO_LINK } from './link'

type NewExam = {
  details: ExamDetails
  /** It is set if the student refuses the grade. `next` is the sitting that they will try instead. */
  refusal?: { next: CalendarDay | null }
}

/** An edit gives only what changed, and so leaves alone what another browser tab has changed meanwhile. */
type Edit = { changes: Partial<ExamDetails> }

type Choices = { id: string; link?: Link; removedAttempts?: readonly Attempt[] }

export type NewSaving = Choices & NewExam
export type Saving = NewSaving | (Choices & Edit)

export const savingOf = (id: string, details: ExamDetails, original?: ExamDetails): Saving =>
  original ? { id, changes: examChanges(original, details) } : { id, details }

export type SavingProblem = 'examGone' | 'linkChanged' | 'notesTooLong' | 'tooManyAttempts'

/** `saved` is the exam that now holds the result, in one list or the other. */
export type Saved = ExamLists & { saved: Exam | PlannedExam; problem?: undefined }

/** A module's credits are subtracted here and never again, so nothing changes the exam to take later by itself. */
function plannedAfterPass(all: ExamLists['planned'], { planned, creditsLeft }: Link, day: CalendarDay) {
  if (!planned) return all
  if (!creditsLeft) return all.filter((exam) => exam !== planned)
  const date = sittingAfter(planned, day)
  return withItem(all, { ...planned, credits: creditsLeft, date, attempts: answeredAttempts(planned) })
}

function pass(lists: ExamLists, exam: Exam, link: Link, removed: readonly Attempt[]): Saved {
  const { attempts: own = [], ...rest } = exam
  const attempts = withoutAttempts(joinAttempts(own, linkedAttempts(link)), removed)
  const saved = {
    ...rest,
    notes: joinNotes(linkedNotes(link), exam.notes),
    ...(attempts.length > 0 && { attempts })
  }
  return {
    exams: withItem(lists.exams, saved),
    planned: plannedAfterPass(lists.planned, link, exam.date),
    saved
  }
}

/** Returns the exam to take with the course fields that the form showed. A module or a shorter name does not describe it all. */
function plannedAfterRefusal(details: ExamDetails, planned: PlannedExam, isModule: boolean): PlannedExam {
  const entered = plannedFrom(planned.id, { ...details, attempts: planned.attempts })
  return {
    ...withoutCourse(planned),
    ...entered,
    ...(entered.graded && { grade: planned.grade, lode: planned.lode }),
    ...(isModule && { credits: planned.credits }),
    name: isModule || areSimilar(details, planned) ? planned.name : details.name,
    notes: joinNotes(planned.notes, details.notes)
  }
}

function refuse(
  lists: ExamLists,
  exam: Exam,
  link: Link,
  next: CalendarDay | null,
  removed: readonly Attempt[]
): Saved {
  const { planned, replaced } = link
  const kept = <Item extends Pick<Exam, 'attempts'>>(item: Item) => ({
    ...item,
    attempts: withoutAttempts(item.attempts ?? [], removed)
  })
  // Refusing a retake leaves the recorded result standing, so there is nothing new to take.
  if (replaced && !planned) {
    const attempts = joinAttempts(kept(replaced).attempts, [attemptOf(exam)])
    const saved = {
      ...replaced,
      notes: joinNotes(replaced.notes, exam.notes),
      attempts,
      updatedAt: exam.updatedAt
    }
    return { ...lists, exams: withItem(lists.exams, saved), saved }
  }
  const toTake = planned
    ? plannedAfterRefusal(exam, kept(planned), !!link.creditsLeft)
    : plannedFrom(exam.id, exam)
  const saved = { ...withAttempt(toTake, attemptOf(exam)), date: next }
  return { ...lists, planned: withItem(lists.planned, saved), saved }
}

function examOf(saving: Saving, { exams }: ExamLists, { replaced }: Link, now: string): Exam | undefined {
  if ('details' in saving)
    return { id: saving.id, createdAt: now, ...replaced, ...saving.details, updatedAt: now }
  const stored = withId(exams, saving.id)
  return stored && { ...stored, ...saving.changes, updatedAt: now }
}

/**
 * Returns the record once an exam is saved with its link. The form's preview shows this result, and Save, Refuse and the import
 * store it. It changes no exam but the one that is saved and those of the link.
 */
export function saveExam(lists: ExamLists, saving: Saving, now: string): Saved | { problem: SavingProblem } {
  const link = currentLink(lists, saving.link ?? NO_LINK)
  if (!link) return { problem: 'linkChanged' }
  const exam = examOf(saving, lists, link, now)
  if (!exam) return { problem: 'examGone' }

  const removed = saving.removedAttempts ?? []
  const refusal = 'refusal' in saving && saving.refusal
  const result = refusal ? refuse(lists, exam, link, refusal.next, removed) : pass(lists, exam, link, removed)
  // Each side is within the limits, but the two together may not be.
  const { notes, attempts = [] } = result.saved
  if (!fitsLength(notes ?? '', NOTES_MAX_LENGTH)) return { problem: 'notesTooLong' }
  return attempts.length > MAX_ATTEMPTS ? { problem: 'tooManyAttempts' } : result
}
