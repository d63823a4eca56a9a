import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, ScrollView } from 'react-native'
import { Button } from '@/components/basics/Button'
import { Message } from '@/components/feedback/Message'
import { Page } from '@/components/layout/Page'
import { surfaces } from '@/components/layout/surfaces'
import { colors } from '@/theme'

/** Stands in for a tab or a page whose code is still on its way, or did not arrive. */
export function LoadingPage({ failed, onRetry }: { failed: boolean; onRetry: () => void }) {
  const { t } = useTranslation()
  const pushed = useNavigation().getState()?.type === 'stack'
  const spinner = <ActivityIndicator size="large" color={colors.primary} aria-label={t('download.waiting')} />
  return (
    <Page pushed={pushed} title={t('appName')}>
      <ScrollView tabIndex={0} contentContainerStyle={surfaces.content}>
        {failed ? (
          <Message
            testID="download-failed"
            picture="cloud-offline-outline"
            title={t('download.failed')}
            text={t('download.failedText')}
          >
            <Button label={t('crash.retry')} onPress={onRetry} />
          </Message>
        ) : (
          <Message
            testID="downloading"
            picture={{ drawing: spinner }}
            title={t('download.waiting')}
            text={t('download.waitingText')}
          />
        )}
      </ScrollView>
    </Page>
  )
}
