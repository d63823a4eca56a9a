import { onWindowEvent } from './windowEvents'

/** Reports Escape while an overlay is open, and then returns the focus to where it was. */
export function holdKeyboardFocus(onEscape: () => void) {
  const opener = document.activeElement
  const stopListening = onWindowEvent('keydown', (event) => event.key === 'Escape' && onEscape())
  return () => {
    stopListening()
    // The page is inert until the next frame.
    requestAnimationFrame(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true })
    })
  }
}

/** Focusing forces an early layout, so it waits for the paint. Safari cannot wait, or it would not open the keyboard. */
export const FOCUS_AFTER_PAINT = !('standalone' in navigator)
