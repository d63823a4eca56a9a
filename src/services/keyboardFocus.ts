/** Only a browser has an Escape key and a focus to return. */
export const holdKeyboardFocus = (_onEscape: () => void) => (): void => undefined

/** A phone's own focus delays no paint. */
export const FOCUS_AFTER_PAINT: boolean = false
