import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { NewDegreeForm } from '@/containers/Degrees'
import type { PageProps } from '@/navigators/routes'

export function NewDegreePage({ navigation }: PageProps<'NewDegree'>) {
  const { t } = useTranslation()
  return (
    <SubtitleContext value={undefined}>
      <Page pushed title={t('degrees.start')}>
        <NewDegreeForm onFinish={(degreeId) => navigation.navigate('Degree', { degreeId })} />
      </Page>
    </SubtitleContext>
  )
}
