import { storedText } from '@/domain/storedSize'
import { differences, onlyRemovesItems, overlay, removesItems } from './differences'
import type { Salvage, StoredFormat } from './formats'
import type { JournaledStore } from './journaledStore'
import type { StoredText } from './keyValueStore'
import { RecordError } from './recordError'
import type { CopyWrite, SecondCopy } from './secondCopy'
import { readStamp, type Stamp, stampKey, unsharedChanges } from './stamp'

export type PendingWrite = CopyWrite & {
  /** False while the copy cannot be read, since it may hold what the store has lost. */
  reachesCopy: boolean
  /** Whether the text would lose to the copy's without its stamp, so that both must be written together. */
  needsStamp: boolean
  onWritten(): void
}

type Parsed<Value> = Salvage<Value> & { text: StoredText }

/** What the store and the copy hold. The copy's text is read only if the store's is not both whole and the latest. */
type Sides<Value> = { stored: Parsed<Value>; stamp: Stamp; copied?: Parsed<Value>; copyStamp?: Stamp }

type Reading<Value> = Sides<Value> & { current: Parsed<Value>; storeFailed: boolean }

const isWhole = ({ text, damaged }: Parsed<unknown>) => text !== null && !damaged

const isStoreWhole = ({ stored, stamp }: Sides<unknown>) => isWhole(stored) && !stamp.incomplete

const isCopyNewer = ({ stamp, copyStamp }: Sides<unknown>) =>
  !!copyStamp && copyStamp.revision > stamp.revision

function parse<Value>(text: StoredText, format: StoredFormat<Value>): Parsed<Value> {
  try {
    if (text !== null) return { ...format.load(JSON.parse(text)), text }
  } catch {}
  return { value: format.empty, damaged: text !== null, text }
}

/** One JSON value, put together from the store and the second copy. */
export function storedValue<Value extends object>(
  store: JournaledStore,
  copy: SecondCopy,
  format: StoredFormat<Value>
) {
  const { key, empty } = format
  let known: Reading<Value> = {
    stored: parse(null, format),
    stamp: readStamp(null),
    current: parse(null, format),
    storeFailed: false
  }

  /** Unchanged text gives the same objects, so nothing is parsed or drawn again. */
  const parsed = (text: StoredText) =>
    [known.current, known.stored, known.copied].find((seen) => seen?.text === text) ?? parse(text, format)

  /** The newer side, with what it has lost from the older one, and with what the store could not pass on. */
  function combine(sides: Sides<Value>) {
    const { stored, stamp, copied, copyStamp } = sides
    if (!copyStamp || !copied || copied.text === null) return stored
    const [older, newer] = isCopyNewer(sides) ? [stored, copied] : [copied, stored]
    const isNewerWhole = isCopyNewer(sides) ? isWhole(copied) : isStoreWhole(sides)
    const whole = isNewerWhole
      ? newer.value
      : overlay(older.value, newer.value, differences(empty, newer.value))
    const value = stamp.unshared ? overlay(whole, stored.value, unsharedChanges(stamp, copyStamp)) : whole
    return value === newer.value ? newer : parsed(storedText(value))
  }

  // The copy is asked every time: another browser tab's writes reach it at once, and this tab's store a moment later.
  async function read() {
    const copyStamp = await copy.stampOf(key)
    const stamp = readStamp(await store.read(stampKey(key)).catch(() => null))
    const text = await store.read(key).catch(() => undefined)
    const sides: Sides<Value> = { stored: parsed(text ?? null), stamp, copyStamp }
    if (copyStamp && (isCopyNewer(sides) || !isStoreWhole(sides))) {
      const copyText = await copy.textOf(key)
      if (copyText === undefined) sides.copyStamp = undefined
      else sides.copied = parsed(copyText)
    }
    known = { ...sides, current: combine(sides), storeFailed: text === undefined }
    if (known.storeFailed && known.current.text === null) throw new RecordError('unreadable')
    return known.current.value
  }

  const era = () => Math.max(known.stamp.era, known.copyStamp?.era ?? 0)

  function nextStamp(value: Value): Omit<Stamp, 'era'> {
    const { stamp, copyStamp, current } = known
    if (copyStamp) {
      const shared = stamp.unshared ? Object.keys(stamp.unshared) : copyStamp.shared
      return { revision: Math.max(stamp.revision, copyStamp.revision) + 1, shared }
    }
    return {
      revision: stamp.revision,
      unshared: { ...stamp.unshared, [Math.random().toString(36)]: differences(current.value, value) },
      incomplete: !isStoreWhole(known) || undefined
    }
  }

  /** Prepares to replace the value that `read` last gave. */
  function prepare(value: Value, endsEra = false): PendingWrite {
    const { stored, copyStamp, current } = known
    const written = { value, damaged: false, text: storedText(value) }
    const stamp = { ...nextStamp(value), era: era() + (endsEra ? 1 : 0) }
    const changes = () => differences(current.value, value)
    // A removal alone goes ahead without, so that it takes no room. At worst, what it removed comes back.
    const mayLoseItems = () => !onlyRemovesItems(changes()) || (!copyStamp && !isWhole(stored))
    return {
      key,
      text: written.text,
      stamp,
      reachesCopy: !!copyStamp,
      needsStamp: (!copyStamp || isCopyNewer(known)) && mayLoseItems(),
      removesItems: () => removesItems(changes()),
      onWritten() {
        known = {
          stored: written,
          stamp,
          copyStamp: copyStamp && stamp,
          current: written,
          storeFailed: false
        }
      }
    }
  }

  return {
    read,
    prepare,
    era,

    damagedTexts: () => [known.stored, known.copied].flatMap((side) => (side?.damaged ? side.text! : [])),

    /** Whether the value on screen is the copy's, because the store could not be read. */
    isRescued: () => known.storeFailed && known.current.text !== null,

    /** Whether the store had lost the value, and the copy that may hold it cannot be read. */
    awaitsCopy: () => !known.copyStamp && !isStoreWhole(known),

    /** Whether the store's text holds nothing that the copy lacks. */
    isRedundant: () =>
      Object.keys(differences(known.copied?.value ?? empty, known.current.value)).length === 0,

    /** Whether the store should be written again, for what the copy gave or for its stamp. */
    isStoreBehind() {
      const { stored, stamp, copyStamp, current } = known
      return (
        current !== stored || (!!copyStamp && isWhole(stored) && (isCopyNewer(known) || !!stamp.unshared))
      )
    },

    /** Brings the copy up to a store that is whole and the latest. */
    async refreshCopy() {
      const { stored, stamp, copyStamp, copied } = known
      if (!copyStamp || copied) return
      const text = await copy.textOf(key)
      if (text === undefined || text === stored.text) return
      const missed = () => removesItems(differences(parsed(text).value, stored.value))
      await copy.write([{ key, text: stored.text!, stamp, removesItems: missed }])
    }
  }
}
