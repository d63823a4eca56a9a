import { useState } from 'react'
import { validateDraft } from '@/containers/shared/examFields/examDraftForm'
import { examErrorText } from '@/containers/shared/examFields/examErrorText'
import { dayOf } from '@/domain/calendarDay'
import { type DegreeValues, listsOf } from '@/domain/degrees/degree'
import type { Exam, ExamDetails } from '@/domain/exams/exam'
import { blankDraft, draftOf, type ExamDraft } from '@/domain/exams/examDraft'
import type { PlannedExam } from '@/domain/planned/plannedExam'
import {
  type EntryContext,
  entryOf,
  type ExamEntry,
  fieldsOf,
  isEdited,
  linkOf,
  type LinkTarget,
  normalizeEntry,
  withAnsweredLink,
  withChosenLink,
  withSuggestion
} from '@/domain/saving/examEntry'
import type { Link } from '@/domain/saving/link'
import type { Validated } from '@/domain/validation'
import { useDraftForm } from '@/hooks/useDraftForm'
import { useToday } from '@/hooks/useToday'
import { currentRecord } from '@/store/record'

export type Entered = {
  entry: ExamEntry
  details: ExamDetails
  choices: Pick<ExamEntry, 'removedAttempts'> & { link: Link }
}

/** Handlers read the record when they run, so that they need not change with it. */
export function currentContext(original?: Exam): EntryContext {
  return { ...listsOf(currentRecord()), today: dayOf(new Date()), original }
}

function startingEntry(original?: Exam, passed?: PlannedExam) {
  if (original) return entryOf(draftOf(original))
  const context = currentContext()
  const blank = entryOf(blankDraft(context.today, context.exams.at(-1)?.courseYear))
  return passed ? withChosenLink(blank, { planned: passed }, context) : blank
}

function validateEntry(entry: ExamEntry, original?: Exam): Validated<Entered, ExamEntry> {
  const { value: details, errors } = validateDraft(fieldsOf(entry), original)
  if (errors) return { errors }
  const choices = { link: linkOf(entry, original), removedAttempts: entry.removedAttempts }
  return { value: { entry, details, choices } }
}

/** Holds the form's fields and its link. It edits `original`, or starts from the exam to take that the student has `passed`. */
export function useEntryForm({ exams, plan }: DegreeValues, original?: Exam, passed?: PlannedExam) {
  const [initial] = useState(() => startingEntry(original, passed))
  const form = useDraftForm({
    initial,
    validate: (entry) => validateEntry(entry, original),
    errorText: (t, field, code) => examErrorText(t, field as keyof ExamDraft, code),
    // A change of link brings a whole entry, in which the student has typed nothing new.
    normalize: (entry, before, edited) =>
      edited.includes('linking') ? entry : normalizeEntry(entry, before, edited, currentContext(original))
  })
  const context: EntryContext = { exams, planned: plan.planned, today: useToday(), original }

  function suggest(exam: PlannedExam) {
    const entry = withSuggestion(form.draft, exam, context)
    form.change(entry)
    form.focus.moveTo(entry.resultKind === 'grade' ? 'grade' : 'resultKind')
  }

  return {
    ...form,
    dirty: isEdited(form.draft, form.initial),
    context,
    suggest,
    chooseLink: (target: LinkTarget) => form.change(withChosenLink(form.draft, target, context)),
    answerLink: (target: LinkTarget) => form.change(withAnsweredLink(form.draft, target, context))
  }
}

export type EntryForm = ReturnType<typeof useEntryForm>
