import { outcomeOf, writeNote } from './studentNotes'

/** `NOTES=10000` runs the whole check, which takes a few minutes. */
const SEEDS = Array.from({ length: Number(process.env.NOTES ?? 250) }, (_, index) => index + 1)
const TIME_LIMIT = 100 * SEEDS.length

async function outcomesOf(isPlain) {
  const outcomes = []
  for (const seed of SEEDS) {
    const { faults, isAsked } = await outcomeOf(writeNote(seed, isPlain))
    outcomes.push({ faults: faults.map((fault) => `Seed ${seed}: ${fault}`), isAsked })
  }
  return outcomes
}

test(
  'in notes with remarks and partial dates, no exam is wrong, dropped or doubled without a question',
  async () => {
    expect((await outcomesOf(false)).flatMap(({ faults }) => faults)).toEqual([])
  },
  TIME_LIMIT
)

test(
  'plain notes are read right, and at least 95 in 100 need no question',
  async () => {
    const outcomes = await outcomesOf(true)
    expect(outcomes.flatMap(({ faults }) => faults)).toEqual([])
    expect(outcomes.filter(({ isAsked }) => !isAsked).length / SEEDS.length).toBeGreaterThanOrEqual(0.95)
  },
  TIME_LIMIT
)
