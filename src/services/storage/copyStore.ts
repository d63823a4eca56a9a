import { File, Paths } from 'expo-file-system'
import { Platform } from 'react-native'
import type { CopyStore } from './keyValueStore'

// iOS puts an app's documents in cloud backups, and not its caches. Android's backups are off altogether.
const isInCache = Platform.OS === 'ios'
const folder = () => (isInCache ? Paths.cache : Paths.document)

const PREFIX = 'second-copy-'
const fileFor = (key: string) => new File(folder(), PREFIX + key.replace(/:/g, '-'))

export const copyStore: CopyStore = {
  isPurgeable: isInCache,

  async keys() {
    const files = folder().list()
    return files.flatMap(({ name }) => (name.startsWith(PREFIX) ? name.slice(PREFIX.length) : []))
  },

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
