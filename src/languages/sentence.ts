/** This is a sentence in three parts, so that a screen can set off the figure that it gives. The figure may be empty. */
export type Sentence = { lead: string; figure: string; tail: string }

/** A translation is given this in place of its figure, and no text of the student's comes before it. */
export const FIGURE_MARK = '\u0001'

export function sentenceOf(text: string, figure = ''): Sentence {
  const index = figure === '' ? text.length : text.indexOf(FIGURE_MARK)
  return { lead: text.slice(0, index), figure, tail: text.slice(index + 1) }
}

export const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1)

/** Clauses are written in lower case and without a full stop, so that they can stand alone or follow a `prefix`. */
export function fullSentence({ lead, figure, tail }: Sentence, prefix?: string): Sentence {
  const start = prefix ? `${prefix}, ${lead}` : capitalize(lead)
  return { lead: start, figure, tail: `${tail}.` }
}

export const sentenceText = ({ lead, figure, tail }: Sentence) => lead + figure + tail

const MOST_NAMED = 6

type Part = string | false | null | undefined | 0

export const joinDetails = (...parts: Part[]) => parts.filter(Boolean).join(' · ')

export const firstNames = (names: string[]) =>
  names.slice(0, MOST_NAMED).join(', ') + (names.length > MOST_NAMED ? ', …' : '')

export const joinSentences = (...parts: Part[]) => parts.filter(Boolean).join(' ')
