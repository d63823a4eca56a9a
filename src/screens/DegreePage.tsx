import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { DegreeForm } from '@/containers/Degrees'
import type { PageProps } from '@/navigators/routes'
import { currentRecord } from '@/store/record'
import { GonePage } from './GonePage'

export function DegreePage({ navigation, route }: PageProps<'Degree'>) {
  const { t } = useTranslation()
  const [degrees] = useState(() => currentRecord().degrees)
  const degree = degrees.find(({ id }) => id === route.params.degreeId)
  return (
    <SubtitleContext value={undefined}>
      {degree ? (
        <Page pushed>
          <DegreeForm degree={degree} degrees={degrees} onBack={navigation.goBack} />
        </Page>
      ) : (
        <GonePage title={t('degrees.title')} message={t('recordError.degreeGone')} />
      )}
    </SubtitleContext>
  )
}
