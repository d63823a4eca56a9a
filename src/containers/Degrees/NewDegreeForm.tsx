import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AppText } from '@/components/basics/AppText'
import { Button } from '@/components/basics/Button'
import { PickerField } from '@/components/form/PickerField'
import { ScrollPage } from '@/components/layout/Boxes'
import { ActionBar } from '@/components/layout/FootBars'
import { withErrorToast } from '@/containers/shared/record/withErrorToast'
import { MAX_DEGREES, proposedType } from '@/domain/degrees/degree'
import { DEGREE_TYPES } from '@/domain/profile/profile'
import { currentRecord, record, useRecord } from '@/store/record'

/** Starting a degree opens it, which leads to its Home. */
export function NewDegreeForm() {
  const { t } = useTranslation()
  const [type, setType] = useState(() => proposedType(currentRecord().profile))
  const [tried, setTried] = useState(false)
  const count = useRecord((state) => state.degrees.length)
  const start = () => (type ? withErrorToast(record.startDegree(type), t('degrees.started')) : setTried(true))

  if (count >= MAX_DEGREES)
    return (
      <ScrollPage>
        <AppText testID="degrees-full">{t('degrees.full', { max: MAX_DEGREES })}</AppText>
      </ScrollPage>
    )

  return (
    <>
      <ScrollPage>
        <PickerField
          field="newDegree"
          label={t('profile.field.degreeType')}
          error={tried && !type ? t('degrees.errors.type') : undefined}
          values={DEGREE_TYPES}
          labelOf={(value) => t(`profile.degreeType.${value}`)}
          selected={type}
          onChoose={setType}
        />
        <AppText color="textSecondary">{t('degrees.startText')}</AppText>
      </ScrollPage>
      <ActionBar>
        <Button testID="save-degree" label={t('degrees.startAction')} onPress={start} />
      </ActionBar>
    </>
  )
}
