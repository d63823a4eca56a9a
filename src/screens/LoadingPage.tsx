import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { Button } from '@/components/basics/Button'
import { MessagePage } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import { colors } from '@/theme'

export function LoadingPage({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const { t } = useTranslation()
  const state = failed ? 'failed' : 'waiting'
  const spinner = <ActivityIndicator size="large" color={colors.primary} aria-label={t('download.waiting')} />
  return (
    <Page title="appName">
      <MessagePage
        testID={failed ? 'download-failed' : 'downloading'}
        picture={failed ? 'cloud-offline-outline' : spinner}
        title={t(`download.${state}`)}
        text={t(`download.${state}Text`)}
      >
        {failed && <Button label={t('crash.retry')} onPress={onRetry} />}
      </MessagePage>
    </Page>
  )
}
