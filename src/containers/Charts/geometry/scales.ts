import type { Range } from '@/domain/validation'

const MOST_INTERVALS = 6

export const linearScale =
  ({ min, max }: Range, start: number, end: number) =>
  (value: number) =>
    start + (end - start) * (min === max ? 0.5 : (value - min) / (max - min))

/** Returns one of 1, 2, 5, 10, 20, 50 and so on. */
export const roundStep = (rank: number) => [1, 2, 5][rank % 3]! * 10 ** Math.floor(rank / 3)

export function multiplesAround({ min, max }: Range, step: number) {
  const first = Math.floor(min / step)
  return Array.from({ length: Math.ceil(max / step) - first + 1 }, (_, index) => (first + index) * step)
}

export function roundTicks({ min, max }: Range) {
  for (let rank = 0; ; rank++) {
    const step = roundStep(rank)
    if (Math.ceil(max / step) - Math.floor(min / step) <= MOST_INTERVALS)
      return multiplesAround({ min, max }, step)
  }
}

export const rangeOf = (values: number[]): Range => ({ min: Math.min(...values), max: Math.max(...values) })
