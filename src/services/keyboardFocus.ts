/** On a phone an overlay handles Back by itself. */
export const holdKeyboardFocus = (_onEscape: () => void) => (): void => undefined
