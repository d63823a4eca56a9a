// What the app needs from the system around it. host.web.ts is the browser's side.
import { getLocales } from 'expo-localization'
import { AccessibilityInfo } from 'react-native'

type Stop = () => void

const nothingToStop: Stop = () => undefined

export const deviceLanguage = () => getLocales()[0].languageCode

export const isScreenReaderOn = () => AccessibilityInfo.isScreenReaderEnabled()

/** Only a browser has other tabs that write to the record. */
export const onOutsideWrite = (_listener: () => void): Stop => nothingToStop

/** A phone gives an app no chance to ask before it closes. */
export const askBeforeClosing = (): Stop => nothingToStop

/** On a phone an overlay handles Back by itself. */
export const holdKeyboardFocus = (_onEscape: () => void): Stop => nothingToStop

export const declareLanguage = (_language: string): void => undefined

/** On a phone a gesture handler takes a touch away from scrolling by itself. */
export const withholdTouchMoves = (): Stop => nothingToStop
