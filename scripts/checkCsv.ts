import { readFileSync, statSync } from 'node:fs'
import { resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { decodeFile, refuseLargeFile } from '@/domain/importing/read/tableFromText'
import { ImportError } from '@/domain/importing/importError'
import { creditsSchema } from '@/domain/exams/examSchema'
import { readWholeNumber } from '@/domain/text'
import { i18n } from '@/languages/i18n'
import { importErrorText } from '@/languages/importText'
import { listReport } from './lib/listReport'

const USAGE = 'Usage: npm run -s check-csv -- FILE [--fill-in] [--credits N]'

function readArguments() {
  const { values, positionals } = parseArgs({
    options: { 'fill-in': { type: 'boolean' }, credits: { type: 'string' } },
    allowPositionals: true
  })
  const [file] = positionals
  if (!file || positionals.length > 1) throw new Error('Name one file.')
  const credits = values.credits === undefined ? undefined : (readWholeNumber(values.credits) ?? NaN)
  if (credits !== undefined && !creditsSchema.isValidSync(credits))
    throw new Error('--credits takes a whole number from 1 to 30.')
  // npm runs scripts in the project's folder, and INIT_CWD is where it was called.
  return { path: resolve(process.env.INIT_CWD ?? '.', file), fillsIn: values['fill-in'], credits }
}

async function check({ path, ...options }: ReturnType<typeof readArguments>) {
  try {
    refuseLargeFile(statSync(path).size)
    return await listReport(decodeFile(readFileSync(path)), { ...options, now: new Date() })
  } catch (error) {
    return {
      refused:
        error instanceof ImportError ? importErrorText(i18n.t, error.details) : (error as Error).message
    }
  }
}

try {
  void check(readArguments()).then((report) => {
    if ('refused' in report) process.exitCode = 1
    console.log(JSON.stringify(report, null, 2))
  })
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`)
  process.exitCode = 2
}
