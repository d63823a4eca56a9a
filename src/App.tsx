import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { ScreenErrorBoundary } from '@/components/feedback/ScreenErrorBoundary'
import { AppFrame } from '@/components/layout/AppFrame'
import { showToast } from '@/components/overlays/Toasts'
import { SentQuestion } from '@/containers/Backup'
import { useHasPainted } from '@/hooks/useHasPainted'
import { i18n, languageFor } from '@/languages/i18n'
import { AppStack } from '@/navigators/AppStack'
import { loadLazyScreens } from '@/navigators/LazyScreen'
import { removeSentFiles } from '@/services/files'
import { keepAppOffline } from '@/services/installation'
import { declareLanguage, deviceLanguage, useDeviceLanguage } from '@/services/language'
import { keepStorageQuietly } from '@/services/persistence'
import { rememberDegree, rememberedDegree } from '@/services/tabDegree'
import { onWindowEvent } from '@/services/windowEvents'
import { record, useRecord } from '@/store/record'

function applyLanguage(deviceLanguage: string | null) {
  const language = languageFor(deviceLanguage)
  if (language !== i18n.language) void i18n.changeLanguage(language)
  declareLanguage(language)
}

export function prepareApp() {
  const loading = record.load(rememberedDegree())
  void preventAutoHideAsync()
  applyLanguage(deviceLanguage())
  // Another browser tab has written to the record.
  onWindowEvent(
    'storage',
    async () => (await record.refresh()) && showToast('info', i18n.t('degrees.goneElsewhere'))
  )
  return loading
}

export function App() {
  // No screen renders before the record is read, so none flashes its empty state.
  const loaded = useRecord((state) => state.loaded)
  // Naming the screens runs their modules, which then happens while the storage is still answering.
  const screens = (
    <AppFrame>
      <ScreenErrorBoundary>
        <AppStack />
      </ScreenErrorBoundary>
      <SentQuestion />
      <BackgroundWork />
    </AppFrame>
  )
  return loaded && screens
}

/** Does the work that the first screen does not wait for. It is a component of its own, so that its state renders no screen again. */
function BackgroundWork() {
  useEffect(() => void hide(), [])

  const degreeId = useRecord((state) => state.degreeId)
  useEffect(() => rememberDegree(degreeId), [degreeId])

  const language = useDeviceLanguage()
  useEffect(() => applyLanguage(language), [language])

  const painted = useHasPainted()
  const keepsStorage = useRecord((state) => painted && state.degrees.some(({ exams }) => exams.length > 0))
  useEffect(() => {
    if (keepsStorage) keepStorageQuietly()
  }, [keepsStorage])
  useEffect(() => {
    if (!painted) return
    // Where a browser refuses the service worker, the app still works online.
    keepAppOffline(loadLazyScreens()).catch(() => undefined)
    removeSentFiles()
  }, [painted])

  return null
}
