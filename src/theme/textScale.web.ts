const BROWSER_DEFAULT_PX = 16

export const textScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX

/** Sizes in pixels ignore the browser's font size setting, so styles apply it. */
export const styleTextScale = textScale
