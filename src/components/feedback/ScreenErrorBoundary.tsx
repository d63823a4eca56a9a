import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Button } from '../basics/Button'
import { surfaces } from '../layout/surfaces'
import { Message } from './Message'

/** Turns an error while rendering into a message with a way on. */
export function ScreenErrorBoundary({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const { t } = useTranslation()
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <ScrollView contentContainerStyle={surfaces.content}>
          <Message testID="crash" picture="construct-outline" title={t('crash.title')} text={t('crash.text')}>
            <Button label={t('crash.retry')} onPress={() => resetErrorBoundary()} />
            {onBack && <Button look="tinted" label={t('common.back')} onPress={onBack} />}
          </Message>
        </ScrollView>
      )}
    >
      {children}
    </ErrorBoundary>
  )
}
