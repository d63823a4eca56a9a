import { storedText } from '@/domain/storedSize'
import { type Entries, parseEntries } from './entries'
import { type Header, NO_HEADER, parseHeader } from './header'
import type { CopyStore, StoredText } from './keyValueStore'

export type Snapshot = { header: Header; entries: Entries }

/** Valid JSON never holds this character, so the values need no escaping. */
const SEPARATOR = '\u001e'
const END = 'end'

/** A phone's file can be cut short, so two take turns and only the older one is overwritten. */
const SLOTS = ['snapshot-a', 'snapshot-b'] as const

/** It repeats the latest header, so that comparing revisions does not read the whole record. */
const LATEST_HEADER = 'snapshot-header'

export function snapshotText({ header, entries }: Snapshot) {
  const values = [...entries].flatMap(([key, entry]) => [
    key,
    entry.damaged ? storedText(entry.value) : entry.text
  ])
  return [JSON.stringify(header), ...values, END].join(SEPARATOR)
}

const headerOf = (text: StoredText) =>
  text?.endsWith(SEPARATOR + END) ? parseHeader(text.slice(0, text.indexOf(SEPARATOR))) : NO_HEADER

export function parseSnapshot(text: StoredText, ...known: Entries[]): Snapshot | null {
  const header = headerOf(text)
  if (text === null || header === NO_HEADER) return null
  const parts = text.split(SEPARATOR).slice(1, -1)
  const texts = parts.flatMap((value, index) => (index % 2 ? [[parts[index - 1]!, value] as const] : []))
  return { header, entries: parseEntries(texts, ...known) }
}

export function snapshotStore(copy: CopyStore) {
  let [newer, older]: readonly [string, string] = SLOTS

  return {
    readHeaderText: () => copy.read(LATEST_HEADER).catch(() => undefined),

    async read(...known: Entries[]) {
      const [first, second] = await Promise.all([copy.read(newer), copy.read(older)])
      const isSwapped = headerOf(second).revision > headerOf(first).revision
      if (isSwapped) [newer, older] = [older, newer]
      return parseSnapshot(isSwapped ? second : first, ...known)
    },

    /** Resolves to whether it was written. `erasesPrevious` leaves nothing of the snapshot before it. */
    async write(snapshot: Snapshot, erasesPrevious: boolean) {
      const texts: [string, string][] = [[older, snapshotText(snapshot)]]
      if (erasesPrevious) texts.push([newer, ''])
      texts.push([LATEST_HEADER, JSON.stringify(snapshot.header)])
      const isWritten = await copy.write(texts).then(
        () => true,
        () => false
      )
      if (isWritten) [newer, older] = [older, newer]
      return isWritten
    },

    remove: () => copy.remove([LATEST_HEADER, older, newer]).catch(() => undefined)
  }
}

export type SnapshotStore = ReturnType<typeof snapshotStore>
