// A spreadsheet runs a cell that starts like a formula. One apostrophe in front keeps it text.

const FORMULA_START = /^'*[=+\-@\t\r]/

export const guardText = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text)

export const unguardText = (cell: string) =>
  cell[0] === "'" && FORMULA_START.test(cell) ? cell.slice(1) : cell
