import type { ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { Button } from '../basics/Button'
import { MessagePage } from './Message'

export function ScreenErrorBoundary({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const { t } = useTranslation()
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <MessagePage
          testID="crash"
          picture="construct-outline"
          title={t('crash.title')}
          text={t('crash.text')}
        >
          <Button label={t('crash.retry')} onPress={() => resetErrorBoundary()} />
          {onBack && <Button look="tinted" label={t('common.back')} onPress={onBack} />}
        </MessagePage>
      )}
    >
      {children}
    </ErrorBoundary>
  )
}
