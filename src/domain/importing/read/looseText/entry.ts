import type { LooseLine } from './lines'
import { mayBeResult } from './values'

/** One exam's lines. A line that has some of the name and some values is in both. `below` are spare lines of words. */
export type Entry = { names: LooseLine[]; details: LooseLine[]; below?: LooseLine[]; followsProse?: boolean }

/** An entry whose name may have more lines among those of only words, above and below it. */
export type Draft = Entry & { above: LooseLine[]; below: LooseLine[] }

export const valuesOf = ({ details }: Entry) => details.flatMap(({ values }) => values)

export const hasResult = ({ details }: Entry) => details.some(({ values }) => values.some(mayBeResult))

/** Whether the name has a line to itself. */
export const isCard = ({ names }: Entry) =>
  names.length > 0 && names.every(({ values }) => values.length === 0)
