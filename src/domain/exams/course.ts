import type { Course } from './exam'
import { courseSchema } from './examSchema'

/** The compiler holds the schema to `Course`, so a field that is added there is in this list too. */
export const COURSE_FIELDS = Object.keys(courseSchema.fields) as (keyof Course)[]

export function courseOf<Source extends Partial<Course>>(source: Source) {
  const known = COURSE_FIELDS.filter((field) => source[field] !== undefined)
  return Object.fromEntries(known.map((field) => [field, source[field]])) as Pick<Source, keyof Course>
}

/** Returns all the other fields, among them those of a later release. */
export const withoutCourse = (source: Partial<Course>): object =>
  Object.fromEntries(Object.entries(source).filter(([field]) => !(field in courseSchema.fields)))

/** Keeps both notes, each on lines of its own. A note that has been joined to the other before is not repeated. */
export function joinNotes(earlier: string | null, later: string | null) {
  if (earlier === null || later === null) return earlier ?? later
  const holds = (whole: string, part: string) => `\n${whole}\n`.includes(`\n${part}\n`)
  if (holds(later, earlier)) return later
  return holds(earlier, later) ? earlier : `${earlier}\n${later}`
}
