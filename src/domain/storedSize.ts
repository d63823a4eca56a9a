import { MAX_STORED_BYTES } from './limits'

const MOST_BYTES_PER_CHARACTER = 3

/** Most of a record is ASCII, one byte to a character, so only the rest is encoded. */
function byteCount(text: string) {
  const rest = text.replace(/[ -~]+/g, '')
  return text.length - rest.length + new TextEncoder().encode(rest).length
}

/** Whether a stored value's text would grow beyond what a phone can read back. */
export function growsPastLimit(before: string, after: string) {
  if (after.length * MOST_BYTES_PER_CHARACTER <= MAX_STORED_BYTES) return false
  const bytes = byteCount(after)
  return bytes > MAX_STORED_BYTES && bytes > byteCount(before)
}
