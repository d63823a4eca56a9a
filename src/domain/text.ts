export const fold = (text: string) =>
  text
    // Marks go before normalising too, which would sort a long run of them in quadratic time.
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’`´]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase()

export const isBlank = (text: string) =>
  !/[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u.test(text)

export const textOrNull = (text: string) => (isBlank(text) ? null : text.trim())

export const trimmedOrNull = (text: string) => text.trim() || null

/** Returns null for empty text and NaN for anything but digits, since `Number` also reads `1e1` and `0x12`. */
export function readWholeNumber(text: string): number | null {
  const trimmed = text.trim()
  if (trimmed === '') return null
  return /^\d+(?:[.,]00?)?$/.test(trimmed) ? parseInt(trimmed, 10) : NaN
}

export const numberText = (value: number | null) => (value === null ? '' : String(value))

/** Returns null for empty text and NaN for anything but a plain number, whose decimals follow a comma or a point. */
export function readDecimal(text: string): number | null {
  const typed = text.trim().replace(',', '.').replace('−', '-')
  if (typed === '') return null
  // Adding zero turns -0 into 0.
  return /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/.test(typed) ? Number(typed) + 0 : NaN
}
