/** Returns a pattern for any of these words, in which an underscore stands for a space. */
export const anyOf = (words: string) => `(?:${words.trim().split(/\s+/).join('|').replace(/_/g, ' ')})`
