import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import { CrashGuard } from '@/components/feedback/CrashGuard'
import { AppFrame } from '@/components/layout/AppFrame'
import { i18n, languageFor } from '@/languages/i18n'
import { AppStack } from '@/navigators/AppStack'
import { preloadLaterScreens } from '@/navigators/laterScreen'
import { declareLanguage, deviceLanguage, onOutsideWrite } from '@/services/host'
import { record, useRecord } from '@/store/record'

/** Runs once, before the first draw. */
export function prepareApp() {
  void preventAutoHideAsync()
  void preloadLaterScreens()
  const language = languageFor(deviceLanguage())
  void i18n.changeLanguage(language)
  declareLanguage(language)
  onOutsideWrite(record.load)
  return record.load()
}

export function App() {
  // No screen draws before the record is read, so none flashes its empty state.
  const loaded = useRecord((state) => state.loaded)
  useEffect(() => {
    if (loaded) hide()
  }, [loaded])

  return (
    <I18nextProvider i18n={i18n}>
      <AppFrame>
        <CrashGuard>{loaded && <AppStack />}</CrashGuard>
      </AppFrame>
    </I18nextProvider>
  )
}
