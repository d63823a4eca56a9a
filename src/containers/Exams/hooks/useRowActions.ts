import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useMemo, useRef, useState } from 'react'
import type { Exam } from '@/domain/exam'

export type RowActions = {
  open: (id: string) => void
  close: () => void
  press: (exam: Exam) => void
  askToDelete: (exam: Exam) => void
}

/** Which row shows its Delete, and which exam awaits confirmation. The actions are stable, so rows do not redraw. */
export function useRowActions(onEdit: (id: string) => void) {
  const [openId, setOpenId] = useState<string | null>(null)
  const [toDelete, setToDelete] = useState<Exam | null>(null)
  const anyOpen = useRef(false)

  const actions = useMemo((): RowActions => {
    function setOpen(id: string | null) {
      anyOpen.current = id !== null
      setOpenId(id)
    }
    return {
      open: setOpen,
      close: () => setOpen(null),
      press: (exam) => (anyOpen.current ? setOpen(null) : onEdit(exam.id)),
      askToDelete: setToDelete
    }
  }, [onEdit])

  function endPrompt() {
    setToDelete(null)
    actions.close()
  }

  useFocusEffect(useCallback(() => actions.close, [actions]))

  return { actions, openId, toDelete, endPrompt }
}
