import { useEffect } from 'react'
import { create } from 'zustand'

const useFocusedInputs = create(() => 0)

/** Whether a text input has the focus, and so a phone's keyboard covers the foot of the screen. */
export const useIsTyping = () => useFocusedInputs((count) => count > 0)

export function useReportTyping(focused: boolean) {
  useEffect(() => {
    if (!focused) return
    useFocusedInputs.setState((count) => count + 1)
    return () => useFocusedInputs.setState((count) => count - 1)
  }, [focused])
}
