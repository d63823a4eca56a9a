import type { ExamDetails } from './exam'
import type { ExamDraft } from './examDraft'

/** What another sitting changes in a recorded exam. Its credits, year and type belong to the course, and stay. */
export type Retake = Partial<Pick<ExamDraft, 'resultKind' | 'grade' | 'lode' | 'date' | 'notes'>>

/** What a new exam's draft, which started as `initial`, says about another sitting of `recorded`. */
export function retakeOf(draft: ExamDraft, initial: ExamDraft, recorded: ExamDetails): Retake {
  const { resultKind, grade, lode, date } = draft
  const hasResult = resultKind !== 'grade' || grade.trim() !== ''
  const notes = draft.notes.trim()
  return {
    ...(hasResult && { resultKind, grade, lode }),
    // The date starts filled in, so alone it says nothing until it is changed.
    ...((hasResult || date !== initial.date) && { date }),
    ...(notes !== '' && { notes: recorded.notes ? `${recorded.notes}\n${notes}` : notes })
  }
}
