import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { GOAL_RANGE, type PlanPoints, POINTS_RANGE, UNGRADED_RANGE } from '@/domain/graduation/plan'
import { readPoints } from '@/domain/graduation/points'
import { clearToast } from '@/hooks/useToast'
import { pointsText } from '@/languages/graduationText'
import { record, useRecord } from '@/store/record'

type Value = PlanPoints[keyof PlanPoints]

const ERRORS = {
  goal: ['goal', GOAL_RANGE],
  thesisPoints: ['points', POINTS_RANGE],
  bonusPoints: ['points', POINTS_RANGE],
  ungradedTotal: ['ungraded', UNGRADED_RANGE]
} as const

/** This is long enough that "10" is no error on its way to "105". */
const ERROR_DELAY_MS = 700

/** `earlier` is what was stored before the student began to type this text. */
type Edit = { text: string; earlier: Value }

/** Saves each valid text as it is typed, and shows an error beside text that is not what is stored. */
export function usePointsField(field: keyof PlanPoints) {
  const { t } = useTranslation()
  const stored = useRecord((state) => state.plan[field])
  const storedText = field === 'bonusPoints' && stored === 0 ? '' : pointsText(t, stored)
  const invalid = t(`graduation.errors.${ERRORS[field][0]}`, ERRORS[field][1])
  const read = (text: string) => readPoints(field, text)
  const [lastEdit, setEdit] = useState<Edit | null>(null)
  const [pausedOn, setPausedOn] = useState<Edit | null>(null)
  const [writes, setWrites] = useState(0)
  const [failed, setFailed] = useState(false)
  // Text that was saved gives way to what another browser tab has saved since.
  const isOvertaken =
    lastEdit && writes === 0 && !failed && ![undefined, stored].includes(read(lastEdit.text))
  const edit = isOvertaken ? null : lastEdit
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
    const saved = await withErrorToast(record.updatePlan(() => ({ [field]: value })))
    setFailed(saved === null)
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

  async function commit(value: Value) {
    if (await save(value)) setEdit((latest) => (latest === edit ? null : latest))
  }

  const finish = () => void (edit && typed !== undefined && commit(typed))
  const showsError = unsaved && pausedOn === edit
  return {
    stored,
    unsaved,
    commit,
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
