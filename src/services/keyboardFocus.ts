/** Only a browser has an Escape key and a focus to return. */
export const holdKeyboardFocus = (_onEscape: () => void) => (): void => undefined
