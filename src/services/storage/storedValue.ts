import { MAX_STORED_BYTES } from '@/domain/limits'
import type { Salvage, StoredFormat } from './formats'
import type { GuardedStore } from './guardedStore'
import { RecordError } from './recordError'
import { setAsideCopies } from './setAsideCopies'

export type SaveOptions = {
  /** Makes no copy of damaged text, and removes the copies made before. */
  discardDamaged?: boolean
}

const MOST_BYTES_PER_CHARACTER = 3

const byteCount = (text: string) => new TextEncoder().encode(text).length

function growsPastLimit(before: string, after: string) {
  if (after.length * MOST_BYTES_PER_CHARACTER <= MAX_STORED_BYTES) return false
  const bytes = byteCount(after)
  return bytes > MAX_STORED_BYTES && bytes > byteCount(before)
}

function parse<Value>(text: string | null, format: StoredFormat<Value>): Salvage<Value> {
  if (text === null) return { value: format.empty, damaged: false }
  try {
    return format.salvage(JSON.parse(text))
  } catch {
    return { value: format.empty, damaged: true }
  }
}

/** One JSON value under one key, whose damaged text is copied aside before anything replaces it. */
export function storedValue<Value>(store: GuardedStore, format: StoredFormat<Value>) {
  const copies = setAsideCopies(store, format.key)
  let known: (Salvage<Value> & { text: string | null }) | undefined

  async function read() {
    const text = await store.read(format.key)
    // Unchanged text gives the same objects, so nothing is parsed or drawn again.
    if (known?.text !== text) known = { text, ...parse(text, format) }
    return known
  }

  return {
    get: async () => (await read()).value,

    /** Replaces the value that `get` last gave. */
    async save(value: Value, { discardDamaged = false }: SaveOptions = {}) {
      const before = known ?? (await read())
      const text = JSON.stringify(value)
      if (growsPastLimit(before.text ?? '', text)) throw new RecordError('tooManyBytes')
      if (before.damaged && before.text !== null && !discardDamaged) await copies.add(before.text)
      await store.replace(format.key, before.text, text)
      known = { text, value, damaged: false }
      // The value is saved by now. A copy that cannot be removed keeps its notice, from which it can be discarded.
      if (discardDamaged) await copies.removeAll().catch(() => undefined)
    },

    hasDamage: async () => !!known?.damaged || (await copies.exist()),

    async damagedTexts() {
      const { damaged, text } = await read()
      return [...new Set([...(await copies.texts()), ...(damaged && text !== null ? [text] : [])])]
    }
  }
}
