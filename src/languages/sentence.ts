const MARK = '\u0001'

/** Marks the figure that a sentence gives, so that a screen can set it off. No text of the student's comes before it. */
export const markedFigure = (figure: string) => MARK + figure + MARK

export function sentenceParts(sentence: string) {
  const [lead = '', figure = '', ...tail] = sentence.split(MARK)
  return { lead, figure, tail: tail.join('') }
}

export const sentenceText = (sentence: string) => sentence.split(MARK).join('')

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

/** Clauses are written in lower case and without a full stop, so that they can stand alone or follow a `prefix`. */
export const fullSentence = (clause: string, prefix?: string) =>
  `${prefix ? `${prefix}, ${clause}` : capitalize(clause)}.`

const MOST_NAMED = 6

type Part = string | false | null | undefined | 0

export const joinDetails = (...parts: Part[]) => parts.filter(Boolean).join(' · ')

export const firstNames = (names: string[]) =>
  names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ', …' : '')

export const joinSentences = (...parts: Part[]) => parts.filter(Boolean).join(' ')
