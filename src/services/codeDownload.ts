/** A phone holds all of the app's code, so there is nothing to download again. */
export const downloadAgain = <Module>(load: () => Promise<Module>) => load()
