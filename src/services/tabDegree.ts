// A browser tab remembers its open degree across a reload. A phone has no `sessionStorage`, and needs none.
const KEY = 'open-degree'

export function rememberedDegree() {
  try {
    return globalThis.sessionStorage?.getItem(KEY)
  } catch {
    return null
  }
}

export function rememberDegree(id: string) {
  try {
    globalThis.sessionStorage?.setItem(KEY, id)
  } catch {
    // Where site data is blocked, a reload opens the degree that was opened last in any tab.
  }
}
