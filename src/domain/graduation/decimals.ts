/** Returns null for empty text and NaN for anything but a plain number, whose decimals follow a comma or a point. */
export function readDecimal(text: string): number | null {
  const typed = text.trim().replace(',', '.').replace('−', '-')
  if (typed === '') return null
  // Adding zero turns -0 into 0.
  return /^[+-]?(?:\d+(?:\.\d*)?|\.\d+)$/.test(typed) ? Number(typed) + 0 : NaN
}
