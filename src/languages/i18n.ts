import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'
import { en } from './en'
import { it } from './it'

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

/** Only events use this. A component takes `t` from `useTranslation`, or it would keep its old language. */
export const i18n = createInstance().use(initReactI18next)

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en }, it: { translation: it } },
  initAsync: false,
  // React shows every string as text, so escaping would only garble it.
  interpolation: { escapeValue: false }
})

export const languageFor = (deviceLanguage: string | null) => (deviceLanguage === 'it' ? 'it' : 'en')
