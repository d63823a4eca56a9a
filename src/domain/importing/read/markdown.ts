const LINK = /!?\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)|\[\[([^[\]]*)\]\]/g
const BOLD = /\*\*([^*]+)\*\*|__([^_]+)__/g

export const mayHoldMarkup = (text: string) => /[[*_]/.test(text)

/** A cell's text without Markdown's links and bold. */
export const withoutMarkup = (cell: string) =>
  mayHoldMarkup(cell) ? cell.replace(LINK, '$1$2').replace(BOLD, '$1$2').trim() : cell

export const isRuleRow = (cells: string[]) => cells.every((cell) => /^(?::?[-=]+:?)?$/.test(cell))
