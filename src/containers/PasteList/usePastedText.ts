import { useEffect, useState } from 'react'
import { onWindowEvent } from '@/services/windowEvents'

/** A text field takes seconds to lay out more than this, so it shows only the start. */
const LONGEST_SHOWN = 50_000
const START_LENGTH = 1000

export function usePastedText(listening: boolean) {
  const [text, setText] = useState('')

  useEffect(() => {
    if (!listening) return
    // A browser would lay the whole text out before telling the app.
    return onWindowEvent('paste', (event) => {
      const pasted = event.clipboardData?.getData('text/plain') ?? ''
      if (pasted.length <= LONGEST_SHOWN) return
      event.preventDefault()
      setText((typed) => (typed === '' || typed.length > LONGEST_SHOWN ? pasted : `${typed}\n${pasted}`))
    })
  }, [listening])

  const isLong = text.length > LONGEST_SHOWN
  return {
    text,
    isLong,
    shown: isLong ? `${text.slice(0, START_LENGTH)}…` : text,
    // iOS can report the shown start as a change, which must not replace the whole.
    edit: (edited: string) => setText((before) => (before.length > LONGEST_SHOWN ? before : edited)),
    clear: () => setText('')
  }
}
