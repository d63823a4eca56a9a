declare global {
  /** Metro's hook for downloading the file behind an `import()`. */
  var __loadBundleAsync: (path: string) => Promise<void>
}

/** A first visit can straddle a release, whose files have other names. */
async function reloadIfReplaced() {
  const response = await fetch(location.pathname, { cache: 'reload' })
  const entry = document.querySelector('script[defer]')!.getAttribute('src')!
  if (response.ok && !(await response.text()).includes(entry)) location.reload()
}

/** Repeats a failed `import()` under a new address, as Expo and the browser both remember a host's wrong answer. */
export async function downloadAgain<Module>(load: () => Promise<Module>) {
  const download = globalThis.__loadBundleAsync
  globalThis.__loadBundleAsync = (path) =>
    download(`${path}${path.includes('?') ? '&' : '?'}retry=${Date.now()}`)
  const loading = load()
  globalThis.__loadBundleAsync = download
  try {
    return await loading
  } catch (error) {
    await reloadIfReplaced()
    throw error
  }
}
