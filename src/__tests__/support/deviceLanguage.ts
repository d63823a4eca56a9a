// A stand-in for expo-localization, whose language a test can change while the app runs.
import { create } from 'zustand'

export const useDevice = create(() => ({ locales: [{ languageCode: 'en' }] }))

export const getLocales = () => useDevice.getState().locales
export const useLocales = () => useDevice((device) => device.locales)
