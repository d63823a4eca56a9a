const MOST_REMEMBERED = 10_000

/** A list repeats its words and results, and each step looks at them, so each is read once. */
export function remembering<Reading>(read: (text: string) => Reading) {
  const known = new Map<string, Reading>()
  return (text: string) => {
    if (known.size > MOST_REMEMBERED) known.clear()
    if (!known.has(text)) known.set(text, read(text))
    return known.get(text)!
  }
}
