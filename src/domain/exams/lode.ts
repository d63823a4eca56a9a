/** This is what a student writes after a top mark to say that it has lode. */
export const LODE_SUFFIXES = ['l', 'lode', 'e l', 'e lode', 'con l', 'con lode']

export const spellsLodeOf = (topMark: number, text: string) =>
  new RegExp(`^${topMark} ?(?:${LODE_SUFFIXES.join('|')})$`, 'i').test(text.trim())
