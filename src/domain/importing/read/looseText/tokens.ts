// Cuts a line into pieces that are known by their shape.
import { fold } from '../../../text'
import { CREDIT_UNIT } from '../../cells/credits'
import { gradeNamed, resultNamed } from '../../cells/spellings'
import { PLAIN, SHAPES, type TokenKind } from './shapes'
import { CONNECTIVE } from './words'

/** `text` is the value for a cell, and for a word its folded form. */
export type Token = { kind: TokenKind; text: string; start: number; end: number }

const patternOf = (shapes: [TokenKind, string][], flags: string) =>
  new RegExp(shapes.map(([, source]) => `(${source})`).join('|'), flags)

const [ANY_SHAPE, ANY_PLAIN] = [patternOf(SHAPES, 'gi'), patternOf(PLAIN, 'gu')]

const BULLET = /^\s*(?:[-–—•·▪●○◦>+] ?|\d{1,3}(?:\)|\.(?= *[^\d\s])))(?: *\[[ xX]?\])?/
const UNIT = new RegExp(`^(?:${CREDIT_UNIT})$`)
/** Such as `MAT0012` or `16ACFOA`, and not `B2` or `ANALISI28`. */
const COURSE_CODE = /^(?=.{5,20}$)(?:\d{2,}[A-Z]|[A-Z]{1,6}\d{3})[A-Z\d]*$/
const STARTS_PHRASE = /^(?:non|not|da|in|to|voto)$/

/** Such as `23/24`. */
const isAcademicYear = (text: string) => Number(text.slice(3)) === parseInt(text, 10) + 1

export const isBulleted = (text: string) => BULLET.test(text)

function matchesOf(text: string, pattern: RegExp, shapes: [TokenKind, string][], offset: number) {
  const tokens: Token[] = []
  pattern.lastIndex = 0
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    const start = offset + match.index
    const [kind] = shapes[match.indexOf(match[0], 1) - 1]!
    tokens.push({ kind, text: match[0], start, end: start + match[0].length })
  }
  return tokens
}

/** Gives a function that cuts lines. It remembers each word, as a list repeats them. */
export function tokenizer() {
  const known = new Map<string, Pick<Token, 'kind' | 'text'>>()

  function readWord(word: string): Pick<Token, 'kind' | 'text'> {
    const text = fold(word)
    if (COURSE_CODE.test(word)) return { kind: 'code', text }
    if (UNIT.test(text)) return { kind: 'unit', text }
    return { kind: resultNamed(text) || gradeNamed(text) ? 'verdict' : 'word', text }
  }

  function refined(token: Token): Token {
    if (token.kind === 'word') {
      if (!known.has(token.text)) known.set(token.text, readWord(token.text))
      return { ...token, ...known.get(token.text) }
    }
    if (token.kind === 'fraction' && isAcademicYear(token.text)) return { ...token, kind: 'aside' }
    if (token.kind !== 'grade') return token
    const number = /^[\d.,+]+/.exec(token.text)![0]
    return { ...token, text: /l|hon|dist/i.test(token.text) ? `${number}L` : number }
  }

  return (text: string) => {
    const tokens: Token[] = []
    let position = BULLET.exec(text)?.[0].length ?? 0
    const takePlain = (end: number) => {
      for (const token of matchesOf(text.slice(position, end), ANY_PLAIN, PLAIN, position))
        tokens.push(refined(token))
    }
    for (const shape of matchesOf(text.slice(position), ANY_SHAPE, SHAPES, position)) {
      takePlain(shape.start)
      tokens.push(refined(shape))
      position = shape.end
    }
    takePlain(text.length)
    return withPhrases(tokens)
  }
}

/** Joins results of several words, and takes `crediti` in `Gestione dei crediti` for a word. */
function withPhrases(tokens: Token[]) {
  const joined: Token[] = []
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!
    const phraseOf = (length: number) => tokens.slice(index, index + length).map(({ text }) => text)
    const length =
      STARTS_PHRASE.test(token.text) &&
      [4, 3, 2].find((size) => tokens[index + size - 1] && resultNamed(phraseOf(size).join(' ')))
    if (length) {
      joined.push({
        ...token,
        kind: 'verdict',
        text: phraseOf(length).join(' '),
        end: tokens[index + length - 1]!.end
      })
      index += length - 1
    } else {
      const before = tokens[index - 1]?.text ?? ''
      const isInName =
        token.kind === 'unit' &&
        /^crediti?o?$/.test(token.text) &&
        /^d/.test(before) &&
        CONNECTIVE.test(before)
      joined.push(isInName ? { ...token, kind: 'word' } : token)
    }
  }
  return joined
}
