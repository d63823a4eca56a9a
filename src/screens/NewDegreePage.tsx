import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { NewDegreeForm } from '@/containers/Degrees'

export function NewDegreePage() {
  const { t } = useTranslation()
  return (
    <SubtitleContext value={undefined}>
      <Page pushed title={t('degrees.start')}>
        <NewDegreeForm />
      </Page>
    </SubtitleContext>
  )
}
