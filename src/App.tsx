import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { AppFrame } from '@/components/layout/AppFrame'
import { i18n, languageFor } from '@/languages/i18n'
import { AppStack } from '@/navigators/AppStack'
import { preloadLazyScreens } from '@/navigators/lazyScreen'
import { keepAppOffline, keepStorage } from '@/services/installation'
import { declareLanguage, deviceLanguage, useDeviceLanguage } from '@/services/language'
import { onWindowEvent } from '@/services/windowEvents'
import { record, useRecord } from '@/store/record'

function speak(deviceLanguage: string | null) {
  const language = languageFor(deviceLanguage)
  if (language !== i18n.language) void i18n.changeLanguage(language)
  declareLanguage(language)
}

/** Runs once, before the first draw. */
export function prepareApp() {
  void preventAutoHideAsync()
  // Where a browser refuses the service worker, the app still works online.
  keepAppOffline(preloadLazyScreens()).catch(() => undefined)
  speak(deviceLanguage())
  // Another browser tab has written to the record.
  onWindowEvent('storage', () => record.load())
  return record.load()
}

export function App() {
  // No screen draws before the record is read, so none flashes its empty state.
  const loaded = useRecord((state) => state.loaded)
  useEffect(() => {
    if (loaded) hide()
  }, [loaded])

  const hasExams = useRecord((state) => state.exams.length > 0)
  useEffect(() => {
    if (hasExams) keepStorage()
  }, [hasExams])

  const language = useDeviceLanguage()
  useEffect(() => speak(language), [language])

  return (
    <I18nextProvider i18n={i18n}>
      <AppFrame>
        <ScreenErrorBoundary>{loaded && <AppStack />}</ScreenErrorBoundary>
      </AppFrame>
    </I18nextProvider>
  )
}
