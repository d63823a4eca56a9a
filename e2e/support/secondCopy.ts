/** For the next start only, opening IndexedDB throws, or never answers. */
export const breakCopyOnce = (page, fault = 'throws') =>
  page.addInitScript((hangs) => {
    if (location.pathname !== '/' || sessionStorage.copyBroken) return
    sessionStorage.copyBroken = true
    IDBFactory.prototype.open = () => {
      if (hangs) return {}
      throw new DOMException('Broken', 'UnknownError')
    }
  }, fault === 'hangs')
