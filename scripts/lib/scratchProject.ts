import { cpSync, symlinkSync } from 'node:fs'
import { join, resolve } from 'node:path'

/** Makes an Expo project in `folder` from some of this one's files, sharing its installed packages. */
export function copyProject(folder: string, entries: string[]) {
  for (const entry of ['package.json', ...entries]) cpSync(entry, join(folder, entry), { recursive: true })
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction')
}
