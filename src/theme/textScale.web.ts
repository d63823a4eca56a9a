const BROWSER_DEFAULT_PX = 16

/** Sizes in pixels ignore the browser's font size setting, so styles apply it. */
export const styleTextScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX

export const useTextScale = () => styleTextScale
