// Tells whether a line that holds only words is part of the name above it, of the one below it, or of neither.
import { fold } from '../../../text'
import { mostly } from '../../cells/cellKinds'
import type { LooseLine } from './lines'
import { CONNECTIVE } from './words'

/** No column of names is narrower. */
const NARROWEST = 20
/** Letters differ in width, so a line may wrap a little before the longest does. */
const FULL_SHARE = 0.9

const firstWord = (name: string) => name.split(' ', 1)[0]!
const lastWord = (name: string) => name.slice(name.lastIndexOf(' ') + 1)
const isUpperCase = (name: string) => name === name.toUpperCase()
const startsSmall = (name: string) => /^\p{Ll}/u.test(name)

/** A capital `A` at the end is a name's letter, as in `Fisica A`. */
const stopsShort = (name: string) =>
  lastWord(name) !== 'A' && (CONNECTIVE.test(fold(lastWord(name))) || name.endsWith('&'))

/** Articles and the like may start a name, as in `La storia del libro`. */
const goesOn = (name: string) =>
  /^(?:I{1,3}|IV|VI?|[A-C]\d?)$/.test(name) ||
  (CONNECTIVE.test(fold(firstWord(name).replace(/(['’]).*/, '$1'))) &&
    !/^(?:l[aeo'’]|il|gli|the|dal|e-)/i.test(name))

const hasOpenBracket = (name: string) => name.lastIndexOf('(') > name.lastIndexOf(')')

/**
 * `named` are the lines that surely hold a name. The test gives 2 where the words show that one name goes on from the
 * first line to the second, 1 where the second's first word would not have fitted on the first, and otherwise 0.
 */
export function wrapTest(named: LooseLine[], wrapsAnywhere: boolean) {
  const width = named.reduce((widest, { name }) => Math.max(widest, name.length), 0)
  const hasLeads = mostly(named, ({ hasLead }) => hasLead)
  const hasCapitals = named.some(({ name }) => !startsSmall(name))

  return (first: LooseLine, second: LooseLine) => {
    if (second.hasLead && hasLeads) return 0
    const isBroken = stopsShort(first.name) || goesOn(second.name) || hasOpenBracket(first.name)
    const isHanging = first.values.length === 0 && /[-–,]\s*$/.test(first.raw.slice(-3))
    if (isBroken || isHanging) return 2
    if (!wrapsAnywhere) return 0
    if (hasCapitals && startsSmall(second.name) && !startsSmall(first.name)) return 2
    if (isUpperCase(first.name) !== isUpperCase(second.name)) return 0
    if (hasLeads && first.hasLead) return 2
    const needed = first.name.length + 1 + firstWord(second.name).length
    return needed > Math.max(NARROWEST, width * FULL_SHARE) && first.name.length * 2 > NARROWEST ? 1 : 0
  }
}

export type WrapTest = ReturnType<typeof wrapTest>
