const LINK = /!?\[([^[\]]*)\]\((?:[^()]|\([^()]*\))*\)|\[\[([^[\]]*)\]\]/g
const BOLD = /\*\*([^*]+)\*\*|__([^_]+)__/g

/** A line may start with a list's sign or number. A number that could be a grade is not taken for one. */
export const BULLET = /^(?:[-–—•·▪●○◦>+] ?|[a-z]\) |(?!1[89]|2\d|30)\d{1,3}(?:\)|\.(?= *[^\d\s])))/

export const mayHoldMarkup = (text: string) => /[[*_]/.test(text)

export const withoutMarkup = (cell: string) =>
  mayHoldMarkup(cell) ? cell.replace(LINK, '$1$2').replace(BOLD, '$1$2').trim() : cell

export const isRuleRow = (cells: string[]) => cells.every((cell) => /^(?::?[-=]+:?)?$/.test(cell))
