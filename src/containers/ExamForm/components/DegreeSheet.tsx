import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet, SheetOption, SheetText } from '@/components/overlays/Sheet'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { MAX_DEGREES } from '@/domain/degrees/degree'
import { DEGREE_TYPES } from '@/domain/profile/profile'
import { degreeName } from '@/languages/degreeText'
import { currentRecord, record } from '@/store/record'

type Props = {
  warning: string
  /** Follows the opening of another degree, which closes this form. */
  onOpened: () => void
  onKeep: () => unknown
  onClose: () => void
}

/** Asks where an exam belongs that is dated after the open degree's graduation. */
export function DegreeSheet({ warning, onOpened, onKeep, onClose }: Props) {
  const { t } = useTranslation()
  const [{ degrees, degreeId }] = useState(currentRecord)
  const [isStarting, setStarting] = useState(false)

  async function open(change: Promise<unknown>) {
    if (await withErrorToast(change)) onOpened()
  }

  if (isStarting)
    return (
      <Sheet title={t('degrees.start')} onClose={onClose}>
        {DEGREE_TYPES.map((type) => (
          <SheetOption
            key={type}
            testID={`newDegree-${type}`}
            icon="school-outline"
            label={t(`profile.degreeType.${type}`)}
            onPress={() => open(record.startDegree(type))}
          />
        ))}
      </Sheet>
    )

  const keep = (
    <SheetOption testID="degree-keep" icon="checkmark" label={t('form.degree.keep')} onPress={onKeep} />
  )

  return (
    <Sheet title={t('form.degree.title')} footer={keep} onClose={onClose}>
      <SheetText>{warning}</SheetText>
      {degrees
        .filter(({ id }) => id !== degreeId)
        .map(({ id }) => (
          <SheetOption
            key={id}
            testID="degree-option"
            icon="school-outline"
            label={degreeName(t, degrees, id)}
            detail={t('form.degree.continues')}
            onPress={() => open(record.openDegree(id))}
          />
        ))}
      {degrees.length < MAX_DEGREES && (
        <SheetOption
          testID="degree-start"
          icon="add"
          label={t('degrees.start')}
          detail={t('form.degree.continues')}
          onPress={() => setStarting(true)}
        />
      )}
    </Sheet>
  )
}
