import { readWholeNumber } from '../../text'

export const CREDIT_UNIT = 'cfu|ects|crediti|credito|credits?|cr'

const WITH_UNIT = new RegExp(
  `^(?:([\\d.,]{1,6}) ?(?:${CREDIT_UNIT})\\.?|(?:${CREDIT_UNIT}):? ?([\\d.,]{1,6}))$`,
  'i'
)

export const hasCreditUnit = (cell: string) => WITH_UNIT.test(cell)

/** Reads `9`, `9,0` or `9 CFU`. It gives null for an empty cell, and NaN for anything else. */
export function readCredits(cell: string) {
  const plain = readWholeNumber(cell)
  return Number.isNaN(plain)
    ? readWholeNumber(cell.replace(/\u00a0/g, ' ').replace(WITH_UNIT, '$1$2'))
    : plain
}
