const LEADING_TOKEN = /^(?:[[(]([\w./-]{3,20})[\])]|([\w./-]{3,20})(?=\s))(\s?[-–—]\s)?/

const digitCount = (text: string) => text.replace(/\D/g, '').length

/** A code fills a whole cell, as `MAT0012` or `SECS-P/01` does. */
export const isCode = (cell: string) => /^[A-Z\d./-]{3,20}$/.test(cell) && digitCount(cell) >= 2

/** Drops a code such as `MAT0012 - ` or `8011001 `. With nothing to set it apart it must be long, as "1984 e oltre" has none. */
export function withoutCode(name: string) {
  const match = LEADING_TOKEN.exec(name)
  if (!match) return name
  const [prefix, bracketed, bare = '', dash] = match
  const code = bracketed ?? bare
  const isSetApart = !!(bracketed ?? dash)
  const isCourseCode = isSetApart
    ? isCode(code.toUpperCase())
    : isCode(code) && code.length >= 5 && !/^\d+[/-]\d+$/.test(code)
  return (isCourseCode && name.slice(prefix.length).trim()) || name
}
