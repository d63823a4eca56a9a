import { isObject } from '@/domain/validation'

/** Stands for a value in few characters. Null stands for none. */
type Digest = number | null

/** Where one value differs from another, by a field's name or a list item's id. */
export type Differences = Record<string, [was: Digest, became: Digest]>

type Item = { id: string; updatedAt?: string }

const isList = (value: unknown): value is Item[] =>
  Array.isArray(value) && value.every((item) => isObject(item) && typeof item.id === 'string')

const byId = (items: Item[]) => new Map(items.map((item) => [item.id, item]))

const fieldsOf = (a: object, b: object) => Object.keys({ ...a, ...b })

function digestOf(text: string | undefined): Digest {
  if (text === undefined) return null
  let digest = 0
  for (let index = 0; index < text.length; index++)
    digest = Math.imul(digest ^ text.charCodeAt(index), 16777619)
  return digest
}

export function differences(before: unknown, after: unknown) {
  const found: Differences = {}
  function note(path: string, a: unknown, b: unknown) {
    const [was, became] = a === b ? [] : [JSON.stringify(a), JSON.stringify(b)]
    if (was !== became) found[path] = [digestOf(was), digestOf(became)]
  }
  function compare(path: string, a: unknown, b: unknown) {
    if (isList(a) && isList(b)) {
      const [was, is] = [byId(a), byId(b)]
      for (const id of new Set([...was.keys(), ...is.keys()])) note(`${path}/${id}`, was.get(id), is.get(id))
    } else if (isObject(a) && isObject(b)) {
      for (const field of fieldsOf(a, b)) compare(`${path}/${field}`, a[field], b[field])
    } else note(path, a, b)
  }
  compare('', before, after)
  return found
}

/** What several changes come to. One that was taken back is none. */
export function inSum(changes: Differences[]): Differences {
  const sum: Differences = {}
  for (const [path, [was, became]] of changes.flatMap((change) => Object.entries(change)))
    sum[path] = [path in sum ? sum[path]![0] : was, became]
  return Object.fromEntries(Object.entries(sum).filter(([, [was, became]]) => was !== became))
}

export const removesItems = (changes: Differences) =>
  Object.values(changes).some(([, became]) => became === null)

export const onlyRemovesItems = (changes: Differences) =>
  Object.values(changes).every(([, became]) => became === null)

/** `base`, with what `top` has at the given places. It loses only the items that were removed there. */
export function overlay<Value>(base: Value, top: Value, places: Differences, path = ''): Value {
  if (isList(base) && isList(top)) {
    const items = byId(base)
    for (const item of top) {
      const [place, rival] = [places[`${path}/${item.id}`], items.get(item.id)]
      // An exam that came from a backup does not replace a later version of itself.
      const isOlder = place?.[0] === null && (item.updatedAt ?? '') < (rival?.updatedAt ?? '')
      if (place && !isOlder) items.set(item.id, item)
    }
    return [...items.values()].filter(({ id }) => places[`${path}/${id}`]?.[1] !== null) as Value
  }
  if (!isObject(base) || !isObject(top)) return places[path] ? top : base
  return Object.fromEntries(
    fieldsOf(base, top).map((field) => [field, overlay(base[field], top[field], places, `${path}/${field}`)])
  ) as Value
}
