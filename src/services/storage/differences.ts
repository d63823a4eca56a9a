import { isObject } from '@/domain/validation'

/** Where one value differs from another, by a field's name or a list item's id: false if the item was removed. */
export type Differences = Record<string, boolean>

type Item = { id: string }

const isList = (value: unknown): value is Item[] =>
  Array.isArray(value) && value.every((item) => isObject(item) && typeof item.id === 'string')

const byId = (items: Item[]) => new Map(items.map((item) => [item.id, item]))

const isEqual = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b)

const fieldsOf = (a: object, b: object) => Object.keys({ ...a, ...b })

export function differences(before: unknown, after: unknown, path = '', found: Differences = {}) {
  if (isList(before) && isList(after)) {
    const [was, is] = [byId(before), byId(after)]
    for (const id of new Set([...was.keys(), ...is.keys()]))
      if (!isEqual(was.get(id), is.get(id))) found[`${path}/${id}`] = is.has(id)
  } else if (isObject(before) && isObject(after)) {
    for (const field of fieldsOf(before, after))
      differences(before[field], after[field], `${path}/${field}`, found)
  } else if (!isEqual(before, after)) found[path] = true
  return found
}

/** `base`, with what `top` has at the given places. It loses only items that are marked as removed. */
export function overlay<Value>(base: Value, top: Value, places: Differences, path = ''): Value {
  if (isList(base) && isList(top)) {
    const items = byId([...base, ...top.filter(({ id }) => places[`${path}/${id}`])])
    return [...items.values()].filter(({ id }) => places[`${path}/${id}`] !== false) as Value
  }
  if (!isObject(base) || !isObject(top)) return places[path] ? top : base
  return Object.fromEntries(
    fieldsOf(base, top).map((field) => [field, overlay(base[field], top[field], places, `${path}/${field}`)])
  ) as Value
}
