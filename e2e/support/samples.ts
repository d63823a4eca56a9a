import { readFileSync } from 'node:fs'
import { anExam } from '../../src/__tests__/support/builders'

export * from '../../src/__tests__/support/builders'

export const CSV_HEADER = 'name,date,credits,result,lode,course_year,type,notes'

export const sampleFile = (name) => readFileSync(`src/domain/importing/__tests__/fixtures/${name}`)

/** A whole bachelor's career: 24 exams, 180 credits, weighted mean 23.66, base 86.74. */
export const career = () =>
  String(sampleFile('career-bachelor.csv'))
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => {
      const [name, date, credits, result, , courseYear, examType] = line.split(',')
      const grade = Number(result) || null
      const resultKind = grade ? 'grade' : result
      return anExam({
        name,
        date,
        credits: Number(credits),
        resultKind,
        grade,
        courseYear: Number(courseYear),
        examType
      })
    })
