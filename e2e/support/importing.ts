import { CSV_HEADER } from './samples'

export const csvRow = (name, result = 28) => `${name},2024-07-01,6,${result},0,1,mandatory,`
export const csvFile = (...rows) => [CSV_HEADER, ...rows].join('\n')

/** From the Exams tab to the preview of a pasted list. */
export async function paste(student, text) {
  await student.chooseFromMenu('paste')
  await student.id('paste-text').fill(String(text))
  await student.tap('paste-continue')
}

export const previewRow = (student, name) => student.id('import-row').filter({ hasText: name })
