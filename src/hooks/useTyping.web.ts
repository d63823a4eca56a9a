import { useEffect } from 'react'
import { create } from 'zustand'

const useFocusedInputs = create(() => 0)

/** A browser does not tell whether its keyboard is open, so a text input with the focus stands for it. */
export const useIsTyping = () => useFocusedInputs((count) => count > 0)

export function useReportTyping(focused: boolean) {
  useEffect(() => {
    if (!focused) return
    useFocusedInputs.setState((count) => count + 1)
    return () => useFocusedInputs.setState((count) => count - 1)
  }, [focused])
}
