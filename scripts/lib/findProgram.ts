import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

/** The full path of the first of these programs that is on PATH. */
export function findProgram(...names: string[]) {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter)
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync)
}
