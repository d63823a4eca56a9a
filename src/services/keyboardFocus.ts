/** Only a browser has an Escape key and a focus to return. */
export const holdKeyboardFocus = (_onEscape: () => void) => (): void => undefined

/** On a phone, focusing a field does not delay the paint. */
export const FOCUS_AFTER_PAINT: boolean = false
