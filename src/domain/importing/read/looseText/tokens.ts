import { fold } from '../../../text'
import { CREDIT_UNIT } from '../../cells/credits'
import { remembering } from '../../cells/remembering'
import { gradeNamed, resultNamed } from '../../cells/spellings'
import { BULLET, withoutMarkup } from '../markdown'
import type { TextLine } from '../splitRows'
import { PLAIN, SHAPES, type TokenKind } from './shapes'
import type { Token } from './values'
import { ALSO_IN_NAMES } from './words'

export type CutLine = TextLine & { text: string; tokens: Token[] }

const patternOf = (shapes: [TokenKind, string][], flags: string) =>
  new RegExp(shapes.map(([, source]) => `(${source})`).join('|'), flags)

const ANY_SHAPE = patternOf(SHAPES, 'gi')
const ANY_PLAIN = patternOf(PLAIN, 'gu')

const UNIT = new RegExp(`^(?:${CREDIT_UNIT})$`)
/** It matches `MAT0012` and `16ACFOA`, but not `B2` or `ANALISI28`. */
const COURSE_CODE = /^(?=.{5,20}$)(?!\d+CFU)(?:\d{2,}[A-Z]|[A-Z]{1,6}\d{3})[A-Z\d]*$/
const STARTS_PHRASE = /^(?:non|not|da|in|to|voto)$/

/** No certificate has a longer paragraph. The question mark that stands for the rest sends its row to be checked. */
const OVERLONG = /^(.{1000}).+/s

/** Removes markup and invisible characters, and corrects the slips of text recognition that have only one reading. */
const plainText = (raw: string) =>
  withoutMarkup(raw.replace(/\s{4,}/g, '\t').replace(OVERLONG, '$1 ?'))
    .replace(/\b[\dO][\dO/]{1,9}(?=L?\b)/g, (run) => (/\d/.test(run) ? run.replace(/O/g, '0') : run))
    .replace(/\p{L},\d.*/u, (cells) => cells.replace(/,/g, ', '))
    // In `Tesi / 24 / 30` the slash is a separator, and beside credits with decimals `28,00` is a grade.
    .replace(/(\D|\d(?= ))( \/ |\/)(\d\d?)\2(\d\d?)(?![\d/])/, '$1 | $3 | $4')
    .replace(/(\d[.,]\d\d )(1[89]|2\d|30)[.,]00\b/, '$1$2/30')
    .replace(/[\p{Cf}\ufe0f]/gu, '')
    .replace(/[^\S\t ]/g, ' ')
    .replace(/\bc\.f\.u\b\.?/gi, 'CFU')
    .replace(/(\d ?)C(?:EU|F(?:IJ|LI|V))\b/g, '$1CFU')
    .trim()

const readWord = remembering((word): Pick<Token, 'kind' | 'text'> => {
  const text = fold(word)
  const grade = gradeNamed(text)
  if (COURSE_CODE.test(word)) return { kind: 'code', text }
  if (UNIT.test(text)) return { kind: 'unit', text }
  if (grade && !ALSO_IN_NAMES.test(text)) return { kind: 'grade', text: grade }
  return { kind: grade || resultNamed(text) ? 'verdict' : 'word', text }
})

function meaningOf(kind: TokenKind, text: string): Partial<Token> {
  if (kind === 'word') return readWord(text)
  if (kind === 'number') return { size: Number(text.replace(',', '.')) }
  if (kind === 'date') return { text: text.replace(/^(?:il|in data|on) /i, '') }
  if (kind !== 'grade') return {}
  const [number = ''] = /^(?:\d[a-z]$|[\d.,]+|[a-zé]+)/i.exec(text) ?? []
  return {
    text: (gradeNamed(number) ?? number) + (/l|hon|dist|\+/i.test(text.slice(number.length)) ? 'L' : '')
  }
}

/** Joins results of several words, and takes `crediti` in `Gestione dei crediti` for a word. */
function withPhrases(tokens: Token[], text: string) {
  const joined: Token[] = []
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!
    const upTo = (last: Token) => text.slice(token.start, last.end)
    const following = STARTS_PHRASE.test(token.text) ? tokens.slice(index + 1, index + 4) : []
    const last = following.find((other) => resultNamed(upTo(other)) && !/[–—-]/.test(upTo(other)))
    const isInName =
      token.kind === 'unit' && /^(?:del|dei) cr/.test(`${tokens[index - 1]?.text} ${token.text}`)
    if (last) {
      joined.push({ ...token, kind: 'verdict', text: fold(upTo(last)), source: upTo(last), end: last.end })
      index += following.indexOf(last) + 1
    } else joined.push(isInName ? { ...token, kind: 'word' } : token)
  }
  return joined
}

export function cutLine({ line, raw }: TextLine): CutLine {
  const text = plainText(raw)
  const tokens: Token[] = []
  let position = BULLET.exec(text)?.[0].length ?? 0

  const find = (pattern: RegExp, shapes: [TokenKind, string][], end?: number) =>
    Array.from(text.slice(position, end).matchAll(pattern), (match) => {
      const source = match[0]
      const start = position + match.index
      const [kind] = shapes[match.indexOf(source, 1) - 1]!
      const token: Token = { kind, text: source, source, size: NaN, line, start, end: start + source.length }
      return Object.assign(token, meaningOf(kind, source))
    })

  for (const shape of find(ANY_SHAPE, SHAPES)) {
    tokens.push(...find(ANY_PLAIN, PLAIN, shape.start), shape)
    position = shape.end
  }
  tokens.push(...find(ANY_PLAIN, PLAIN))
  return { line, raw, text, tokens: withPhrases(tokens, text) }
}
