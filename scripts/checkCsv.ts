import { readFileSync, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { importExams, refuseLargeFile } from '@/domain/csv/importExams'
import { ImportError } from '@/domain/csv/refusal'
import { printableStats, statsOf } from '@/domain/statistics'
import { reasonText, importErrorText } from '@/languages/importText'

async function check(path: string) {
  refuseLargeFile(statSync(path).size)
  const { exams, invalidRows, ignoredColumns } = await importExams(readFileSync(path), new Date())
  return {
    validRows: exams.length,
    exams,
    invalidLines: invalidRows.map(({ line, error }) => ({
      line,
      field: error.column,
      reason: reasonText(error)
    })),
    ignoredColumns,
    statistics: printableStats(statsOf(exams))
  }
}

function refusalOf(error: Error) {
  process.exitCode = 1
  return { refused: error instanceof ImportError ? importErrorText(error.details) : error.message }
}

const [file] = process.argv.slice(2)
if (file) {
  // npm runs scripts in the project's folder, and INIT_CWD is where it was called.
  void check(resolve(process.env.INIT_CWD ?? '.', file))
    .catch(refusalOf)
    .then((report) => console.log(JSON.stringify(report, null, 2)))
} else {
  console.error('Usage: npm run -s check-csv -- FILE')
  process.exitCode = 2
}
