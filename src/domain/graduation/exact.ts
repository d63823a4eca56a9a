import type { Hundredths } from '../exams/statistics'

/** A fraction is cut after four decimals, with a note of whether anything was cut. That decides every rounding exactly. */
export type Exact = { tenThousandths: number; cut: boolean }

/** The value has two decimals at most, so rounding only removes the binary error. */
export const toHundredths = (value: number): Hundredths => Math.round(value * 100)

export const exactOf = (value: Hundredths): Exact => ({ tenThousandths: value * 100, cut: false })

/** Both are whole numbers, and their quotient is in ten-thousandths. */
export const quotient = (numerator: number, denominator: number): Exact => ({
  tenThousandths: Math.floor(numerator / denominator),
  cut: numerator % denominator !== 0
})

export const plus = ({ tenThousandths, cut }: Exact, value: Hundredths): Exact => ({
  tenThousandths: tenThousandths + value * 100,
  cut
})

export const nearestHundredths = ({ tenThousandths }: Exact): Hundredths =>
  Math.floor((tenThousandths + 50) / 100)

export const nearestWhole = ({ tenThousandths }: Exact) => Math.floor((tenThousandths + 5_000) / 10_000)

export const nextWhole = ({ tenThousandths, cut }: Exact) =>
  Math.floor((tenThousandths + (cut ? 10_000 : 9_999)) / 10_000)
