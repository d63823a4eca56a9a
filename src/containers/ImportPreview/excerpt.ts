/** The start of text from a file, where one cell can be megabytes long. */
export const excerpt = (text: string, length: number) =>
  text.length > length ? `${text.slice(0, length)}…` : text
