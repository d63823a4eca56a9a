import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerSheet } from '@/components/form/PickerField'
import { Sheet, SheetOption } from '@/components/overlays/Sheet'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { MAX_DEGREES } from '@/domain/degrees/degree'
import type { ExamDraft } from '@/domain/exams/examDraft'
import { DEGREE_TYPES } from '@/domain/profile/profile'
import { degreeName } from '@/languages/degreeText'
import { afterPaint } from '@/services/scheduling'
import { currentRecord, record } from '@/store/record'

type Props = { warning: string; draft: ExamDraft; onKeep: () => unknown; onClose: () => void }

export function DegreeSheet({ warning, draft, onKeep, onClose }: Props) {
  const { t } = useTranslation()
  const { navigate } = useNavigation()
  const [{ degrees, degreeId }] = useState(currentRecord)
  const [isStarting, setStarting] = useState(false)
  const detail = t('form.degree.continues')

  /** Opening another degree closes every screen, so the form opens again once that degree's Home is there. */
  async function open(change: Promise<unknown>) {
    if (await withErrorToast(change)) afterPaint(() => navigate('ExamForm', { carried: draft }))
  }

  if (isStarting)
    return (
      <PickerSheet
        field="newDegree"
        label={t('degrees.start')}
        values={DEGREE_TYPES}
        labelOf={(type) => t(`profile.degreeType.${type}`)}
        onChoose={(type) => open(record.startDegree(type))}
        onClose={onClose}
      />
    )

  const start = () => setStarting(true)
  const keep = (
    <SheetOption testID="degree-keep" icon="checkmark" title={t('form.degree.keep')} onPress={onKeep} />
  )
  return (
    <Sheet title={t('form.degree.title')} text={warning} footer={keep} onClose={onClose}>
      {degrees
        .filter(({ id }) => id !== degreeId)
        .map(({ id }) => (
          <SheetOption
            key={id}
            testID="degree-option"
            icon="school-outline"
            title={degreeName(t, degrees, id)}
            detail={detail}
            onPress={() => open(record.openDegree(id))}
          />
        ))}
      {degrees.length < MAX_DEGREES && (
        <SheetOption
          testID="degree-start"
          icon="add"
          title={t('degrees.start')}
          detail={detail}
          onPress={start}
        />
      )}
    </Sheet>
  )
}
