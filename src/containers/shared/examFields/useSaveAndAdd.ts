import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showToast } from '@/components/overlays/Toasts'
import type { DraftForm } from '@/hooks/useDraftForm'
import { newId } from '@/store/record'

type Options<Draft, Value> = {
  originalId?: string
  /** Resolves to the id under which it was saved, or to undefined if it was not. */
  write: (id: string, value: Value) => Promise<string | undefined>
  startNext: (saved: Value) => Draft
}

export function useSaveAndAdd<Draft extends object, Value>(
  { dirty, focus, submit, restart }: DraftForm<Draft, Value>,
  { originalId, write, startNext }: Options<Draft, Value>
) {
  const { t } = useTranslation()
  const [id, setId] = useState(() => originalId ?? newId())
  const [previousId, setPreviousId] = useState<string>()
  // An untouched form after a save is no mistake, and its errors would look as if that save had failed.
  const justSavedId = dirty ? undefined : previousId

  // Enter can come twice before the first write has ended.
  const isWriting = useRef(false)

  const save = (afterwards: (savedId: string, value: Value) => void) =>
    submit(async (value) => {
      if (isWriting.current) return
      isWriting.current = true
      const savedId = await write(id, value)
      isWriting.current = false
      if (savedId !== undefined) afterwards(savedId, value)
    })

  function next(savedId: string, saved: Value) {
    focus.moveTo('name')
    setPreviousId(savedId)
    setId(newId())
    restart(startNext(saved))
  }

  function reassure() {
    showToast('success', t('form.alreadySaved'))
    focus.moveTo('name')
  }

  return {
    id,
    finish: (onSaved: (id: string) => void) => (justSavedId ? onSaved(justSavedId) : save(onSaved)),
    saveAndRestart: () => (justSavedId ? reassure() : save(next))
  }
}
