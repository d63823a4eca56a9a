/** Describes where Safari's engine runs the web app, or returns null in another. Only that engine has `standalone`. */
export function safariContext() {
  if (!('standalone' in navigator)) return null
  return {
    installed: !!navigator.standalone,
    device: navigator.maxTouchPoints > 0 ? 'phone' : 'mac'
  } as const
}
