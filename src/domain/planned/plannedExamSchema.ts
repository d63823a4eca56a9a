import { type ObjectSchema, string } from 'yup'
import { attemptsSchema, courseSchema, lodeSchema, optionalGrade } from '../exams/examSchema'
import { anyDay, flag } from '../validation'
import { PLANNED_COURSE_FIELDS, type PlannedExam } from './plannedExam'

export const plannedExamSchema: ObjectSchema<PlannedExam> = courseSchema
  .partial()
  .concat(courseSchema.pick(PLANNED_COURSE_FIELDS))
  .shape({
    id: string().typeError('invalid').defined('invalid'),
    graded: flag,
    grade: optionalGrade,
    lode: lodeSchema,
    date: anyDay.nullable().defined('invalid'),
    attempts: attemptsSchema.required('invalid')
  })
