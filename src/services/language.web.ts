/** expo-localization would also load number formats, which slows the start. */
export const deviceLanguage = () => navigator.language.split('-')[0] ?? null

export const useDeviceLanguage = deviceLanguage

export function declareLanguage(language: string) {
  document.documentElement.lang = language
}
