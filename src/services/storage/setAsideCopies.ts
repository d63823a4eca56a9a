// A damaged text is copied to a numbered key of its own before its value is replaced.
import type { TextStore } from './keyValueStore'

const prefixOf = (valueKey: string) => `${valueKey}:set-aside:`

export const setAsideKeys = (keys: readonly string[], valueKey: string) =>
  keys.filter((key) => key.startsWith(prefixOf(valueKey))).sort()

export async function setAsideTexts(store: TextStore, valueKey: string) {
  const texts = await Promise.all(setAsideKeys(await store.keys(), valueKey).map(store.read))
  return texts.filter((text) => text !== null)
}

export async function setAside(store: TextStore, valueKey: string, text: string) {
  if ((await setAsideTexts(store, valueKey)).includes(text)) return
  const numbers = setAsideKeys(await store.keys(), valueKey).map((key) => Number(key.split(':').pop()) || 0)
  await store.write([[`${prefixOf(valueKey)}${Math.max(0, ...numbers) + 1}`, text]])
}

export const removeSetAside = async (store: TextStore, valueKey: string) =>
  store.remove(setAsideKeys(await store.keys(), valueKey))
