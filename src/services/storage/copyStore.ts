import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import type { CopyStore } from './keyValueStore'

// iOS puts an app's documents in cloud backups, and not its caches. Android's backups are off altogether.
const fileFor = (key: string) =>
  new File(Platform.OS === 'ios' ? Paths.cache : Paths.document, `second-copy-${key.replace(/:/g, '-')}`)

export const copyStore: CopyStore = {
  async read(key) {
    const file = fileFor(key)
    return file.exists ? file.text() : null
  },

  async write(entries) {
    for (const [key, text] of entries) {
      // Writing in place could leave half a file.
      const draft = fileFor('draft')
      draft.create({ overwrite: true })
      draft.write(text)
      await draft.move(fileFor(key), { overwrite: true })
    }
  },

  async remove(keys) {
    for (const file of [...keys, 'draft'].map(fileFor)) if (file.exists) file.delete()
  }
}
