import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { Degrees } from '@/containers/Degrees'
import type { PageProps } from '@/navigators/routes'

export function DegreesPage({ navigation }: PageProps<'Degrees'>) {
  const { t } = useTranslation()
  return (
    <SubtitleContext value={undefined}>
      <Page pushed title={t('degrees.title')}>
        <Degrees
          onStay={navigation.goBack}
          onEdit={(degreeId) => navigation.navigate('Degree', { degreeId })}
          onStart={() => navigation.navigate('NewDegree')}
        />
      </Page>
    </SubtitleContext>
  )
}
