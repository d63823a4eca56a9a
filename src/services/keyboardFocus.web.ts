import { onWindowEvent } from './windowEvents'

/** Reports Escape while an overlay is open, and then returns the focus to where it was. */
export function holdKeyboardFocus(onEscape: () => void) {
  const opener = document.activeElement
  const stopListening = onWindowEvent('keydown', (event) => event.key === 'Escape' && onEscape())
  return () => {
    stopListening()
    // The page is inert until the next draw.
    requestAnimationFrame(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true })
    })
  }
}

/** A focus makes the browser lay the page out before its time. But Safari opens the keyboard only for one that follows the tap. */
export const FOCUS_AFTER_PAINT = !('standalone' in navigator)
