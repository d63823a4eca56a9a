import { memoize } from './memoize'

/** Checking a value's size and writing it share this one text. */
export const storedText = memoize((value: object) => JSON.stringify(value))

/** Most of a record is ASCII, one byte to a character, so only the rest is encoded. */
export function storedBytes(value: object) {
  const text = storedText(value)
  const rest = text.replace(/[ -~]+/g, '')
  return text.length - rest.length + new TextEncoder().encode(rest).length
}
