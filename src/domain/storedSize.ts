import { MAX_STORED_BYTES } from './limits'

const MOST_BYTES_PER_CHARACTER = 3

const byteCount = (text: string) => new TextEncoder().encode(text).length

/** Whether a stored value's text would grow beyond what a phone can read back. */
export function growsPastLimit(before: string, after: string) {
  if (after.length * MOST_BYTES_PER_CHARACTER <= MAX_STORED_BYTES) return false
  const bytes = byteCount(after)
  return bytes > MAX_STORED_BYTES && bytes > byteCount(before)
}
