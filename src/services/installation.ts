// A phone's app is installed already, with all its code and a storage that the system leaves alone.

export const keepAppOffline = async (_codeLoaded: Promise<unknown>): Promise<void> => undefined

export const canReloadApp = async () => false

export const reloadApp = (): void => undefined

export const installHintFor = (): 'phone' | 'mac' | null => null

export const dismissInstallHint = (): void => undefined
