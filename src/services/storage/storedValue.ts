import { storedText } from '@/domain/storedSize'
import type { Salvage, StoredFormat } from './formats'
import type { JournaledStore } from './journaledStore'
import type { StoredText } from './keyValueStore'
import { revisionKey, type SecondCopy, type Version } from './secondCopy'
import { setAsideCopies } from './setAsideCopies'

export type SaveOptions = {
  /** Makes no copy of damaged text, and removes the copies made before. */
  discardDamaged?: boolean
}

/** A checked change to one value. `previous` is what to put back if writing it fails. */
export type PendingWrite = Version & { previous: StoredText; onWritten(): Promise<void> }

type Parsed<Value> = Salvage<Value> & { text: StoredText; isJson: boolean }

/** `latest` is null where there is no value, or the copy could not be read. */
type Reading<Value> = {
  stored: Parsed<Value>
  current: Parsed<Value>
  revision: number
  latest: 'store' | 'copy' | null
}

function parse<Value>(text: StoredText, format: StoredFormat<Value>): Parsed<Value> {
  try {
    if (text !== null) return { ...format.load(JSON.parse(text)), text, isJson: true }
  } catch {}
  return { value: format.empty, damaged: text !== null, text, isJson: false }
}

/** One JSON value, read from the newer of the store and the second copy. Damaged text is set aside before it is replaced. */
export function storedValue<Value>(store: JournaledStore, copy: SecondCopy, format: StoredFormat<Value>) {
  const { key } = format
  const setAside = setAsideCopies(store, key)
  let known: Reading<Value> | undefined

  /** Unchanged text gives the same objects, so nothing is parsed or drawn again. */
  const parsed = (text: StoredText) =>
    [known?.stored, known?.current].find((seen) => seen?.text === text) ?? parse(text, format)

  // The copy is asked every time: another browser tab's writes reach it at once, and this tab's store a moment later.
  async function read(): Promise<Reading<Value>> {
    const copyRevision = await copy.revisionOf(key)
    const revision = Number(await store.read(revisionKey(key))) || 0
    const stored = parsed(await store.read(key))
    const storeIsLatest = stored.isJson && copyRevision !== undefined && copyRevision <= revision
    const copied = !storeIsLatest && copyRevision !== undefined && parsed((await copy.textOf(key)) ?? null)
    const seen = { stored, revision: Math.max(revision, copyRevision ?? 0) }
    if (copied && copied.isJson) return (known = { ...seen, current: copied, latest: 'copy' })
    return (known = { ...seen, current: stored, latest: storeIsLatest ? 'store' : null })
  }

  const damagedTextsOf = ({ stored, current }: Reading<Value>) =>
    [stored, current].flatMap(({ damaged, text }) => (damaged && text !== null ? text : []))

  /** Prepares to replace the value that `get` last gave. */
  async function prepare(value: Value, { discardDamaged = false }: SaveOptions = {}): Promise<PendingWrite> {
    const before = known ?? (await read())
    const text = storedText(value as object)
    if (!discardDamaged) for (const damaged of damagedTextsOf(before)) await setAside.add(damaged)
    // By the clock, so that it also outranks a copy that could not be read.
    const revision = Math.max(before.revision + 1, Date.now())

    async function onWritten() {
      const written = { value, damaged: false, text, isJson: true }
      known = { stored: written, current: written, revision, latest: 'store' }
      // The value is saved by now. A copy that cannot be removed keeps its notice, from which it can be discarded.
      if (discardDamaged) await setAside.removeAll().catch(() => undefined)
    }
    return { key, text, revision, previous: before.current.text, onWritten }
  }

  return {
    get: async () => (await read()).current.value,

    prepare,

    /** Brings the copy up to the store, or returns the write that puts a newer copy back. */
    async reconcile() {
      const { current, revision, latest } = await read()
      if (latest === 'copy') return prepare(current.value)
      if (latest === 'store' && current.text !== (await copy.textOf(key)))
        await copy.write([{ key, text: current.text!, revision }])
      return null
    },

    hasDamage: (keys: readonly string[]) =>
      (!!known && damagedTextsOf(known).length > 0) || setAside.isAmong(keys),

    damagedTexts: async () => [...new Set([...(await setAside.texts()), ...damagedTextsOf(await read())])]
  }
}

export type StoredValue<Value> = ReturnType<typeof storedValue<Value>>
