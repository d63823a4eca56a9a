import { createContext, type ReactNode, use, useMemo } from 'react'
import { useTranslation as useI18next } from 'react-i18next'
import { i18n } from '@/languages/i18n'

const TranslationContext = createContext({ t: i18n.t })

/** Calls react-i18next's hook once for the whole app, since each call copies the i18next instance. */
export function TranslationProvider({ children }: { children: ReactNode }) {
  const { t } = useI18next(undefined, { i18n })
  return <TranslationContext value={useMemo(() => ({ t }), [t])}>{children}</TranslationContext>
}

/** The caller draws again when the language changes. */
export const useTranslation = () => use(TranslationContext)
