import { getLocales, useLocales } from 'expo-localization'

export const deviceLanguage = () => getLocales()[0].languageCode

/** Android changes an app's language while it runs. */
export const useDeviceLanguage = () => useLocales()[0].languageCode

export const declareLanguage = (_language: string): void => undefined
