import { type Hundredths, hundredthsText, type Stats } from '@/domain/exams/statistics'

/** Returns the statistics for a report in no language: counts as numbers, the rest with two decimals or null. */
export function printableStats(stats: Stats) {
  const text = (value: Hundredths | null) => (value === null ? null : hundredthsText(value))
  return {
    ...stats,
    arithmeticMean: text(stats.arithmeticMean),
    weightedMean: text(stats.weightedMean),
    arithmeticBase: text(stats.arithmeticBase),
    weightedBase: text(stats.weightedBase)
  }
}
