import { withoutMarkup } from '../markdown'

/** Text recognition takes a zero for the letter O, which no number or date holds. */
const withZeros = (text: string) =>
  text.replace(/\b[\dO][\dO/]{1,9}(?=L?\b)/g, (run) => (/\d/.test(run) ? run.replace(/O/g, '0') : run))

/** A line without markup, invisible characters and the slips of text recognition that have only one reading. */
export const plainText = (raw: string) =>
  withZeros(withoutMarkup(raw))
    .replace(/[\p{Cf}\ufe0f]/gu, '')
    .replace(/[^\S\t ]/g, ' ')
    .replace(/\bc\.f\.u\b\.?/gi, 'CFU')
    .replace(/(\d ?)C(?:EU|F(?:IJ|LI|V))\b/g, '$1CFU')
    .trim()
