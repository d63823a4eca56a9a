function listen<Name extends keyof WindowEventMap>(
  name: Name,
  listener: (event: WindowEventMap[Name]) => void
) {
  window.addEventListener(name, listener, { capture: true, passive: false })
  return () => window.removeEventListener(name, listener, true)
}

/** expo-localization would also load number formats, which slows the start. */
export const deviceLanguage = () => navigator.language.split('-')[0] ?? null

/** A browser does not tell. */
export const isScreenReaderOn = async () => false

export const onOutsideWrite = (listener: () => void) => listen('storage', () => listener())

export const askBeforeClosing = () => listen('beforeunload', (event) => event.preventDefault())

/** Reports Escape while an overlay is open, and then returns the focus to where it was. */
export function holdKeyboardFocus(onEscape: () => void) {
  const opener = document.activeElement
  const stopListening = listen('keydown', (event) => event.key === 'Escape' && onEscape())
  return () => {
    stopListening()
    // The page is inert until the next draw.
    requestAnimationFrame(() => {
      if (opener instanceof HTMLElement && document.activeElement === document.body)
        opener.focus({ preventScroll: true })
    })
  }
}

export function declareLanguage(language: string) {
  document.documentElement.lang = language
}

/** Chromium turns a sideways flick that it sees into an unseen fling, and swallows the next tap to stop it. */
export const withholdTouchMoves = () =>
  listen('touchmove', (event) => event.cancelable && event.preventDefault())
