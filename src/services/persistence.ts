// A phone never clears an app's storage to make room.

export const keepStorageQuietly = (): void => undefined

export const mustAskToKeepStorage = async () => false

export const answerKeepStorage = (_wanted: boolean): void => undefined
