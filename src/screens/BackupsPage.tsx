import { useTranslation } from 'react-i18next'
import { Page } from '@/components/layout/Page'
import { SubtitleContext } from '@/components/layout/TitleBar'
import { Backups } from '@/containers/Backups'
import type { PageProps } from '@/navigators/routes'
import { fileLinks } from './fileLinks'

export function BackupsPage({ navigation }: PageProps<'Backups'>) {
  const { t } = useTranslation()
  return (
    <SubtitleContext value={undefined}>
      <Page pushed title={t('backup.title')}>
        <Backups
          onRestore={fileLinks(navigation).onRestore}
          onOpenVersion={(versionKey) => navigation.navigate('EarlierVersion', { versionKey })}
        />
      </Page>
    </SubtitleContext>
  )
}
