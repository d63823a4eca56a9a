import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import type { PlanPoints } from '@/domain/graduation/plan'
import { clearToast } from '@/hooks/useToast'
import { useRecord } from '@/store/record'
import { pointsField, type PointsValue as Value } from './pointsFields'

/** Long enough that "10" is no error on its way to "105". */
const ERROR_DELAY_MS = 700

/** `earlier` is what was stored before the student began to type this text. */
type Edit = { text: string; earlier: Value }

/** A field that saves each valid text as it is typed. Text that is not what is stored says so. */
export function usePointsField(field: keyof PlanPoints) {
  const { t } = useTranslation()
  const record = useRecord((state) => state)
  const { stored, text: storedText, invalid, read, write } = pointsField(t, field, record)
  const [edit, setEdit] = useState<Edit | null>(null)
  const [pausedOn, setPausedOn] = useState<Edit | null>(null)
  const [writes, setWrites] = useState(0)
  const typed = edit ? read(edit.text) : stored
  const unsaved = typed !== stored && writes === 0

  useEffect(() => {
    if (!edit) return
    const timer = setTimeout(() => setPausedOn(edit), ERROR_DELAY_MS)
    return () => clearTimeout(timer)
  }, [edit])

  async function save(value: Value) {
    if (value === stored && writes === 0) return true
    setWrites((count) => count + 1)
    const saved = await withErrorToast(write(value))
    setWrites((count) => count - 1)
    return saved !== null
  }

  function type(text: string) {
    const goesOn = edit && (text.startsWith(edit.text) || edit.text.startsWith(text) || typed === undefined)
    const next = { text, earlier: goesOn ? edit.earlier : (typed ?? null) }
    const value = read(text)
    clearToast()
    setEdit(next)
    // "16" is out of range, so the 1 that was saved on the way to it must not stay.
    void save(value === undefined ? next.earlier : value)
  }

  /** Saves the value and goes back to showing what is stored. */
  async function commit(value: Value) {
    if (await save(value)) setEdit((latest) => (latest === edit ? null : latest))
  }

  const finish = () => void (edit && typed !== undefined && commit(typed))
  const showsError = unsaved && pausedOn === edit
  return {
    stored,
    unsaved,
    commit,
    /** Set after a write has failed. */
    retry: showsError && typed !== undefined ? finish : undefined,
    input: {
      field,
      label: t(`graduation.${field}`),
      value: edit?.text ?? storedText,
      error: showsError ? (typed === undefined ? invalid : t('graduation.errors.unsaved')) : undefined,
      onChangeText: type,
      onBlur: finish
    }
  }
}
