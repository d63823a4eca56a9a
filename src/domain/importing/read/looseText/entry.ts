import { type LooseLine, mayBeResult } from './values'

/** An entry holds one exam's lines. A line with some of the name and some values is in both `names` and `details`. */
export type Entry = {
  names: LooseLine[]
  details: LooseLine[]
  /** The lines of only words right above and below it may go on with its name. Neighbours share those between them. */
  above: LooseLine[]
  below: LooseLine[]

  hasUnsureName?: boolean
}

export const valuesOf = ({ details }: Entry) => details.flatMap(({ values }) => values)

export const linesOf = ({ names, details }: Entry) =>
  [...new Set([...names, ...details])].sort((a, b) => a.line - b.line)

export const hasResult = ({ details }: Entry) => details.some(({ values }) => values.some(mayBeResult))

export const isCard = ({ names }: Entry) =>
  names.length > 0 && names.every(({ values }) => values.length === 0)
