import { expect } from '@playwright/test'
import type { Engine, Point } from './engine'
import { finishPage, focusedId, isNewPage, reachableCentre, shownTexts } from './inPage'
import { NOTES_PAGE } from './site'

/** Asks again until the matcher that follows holds. */
export const eventually = <Value>(read: () => Promise<Value>, message?: string) =>
  expect.poll(read, { message, intervals: [25] })

/** What a student can do in either engine. Each step waits until the page is ready for it. */
export class Visitor {
  constructor(
    private engine: Engine,
    private url: string
  ) {}

  /** Starts the app on these stored values, by key. */
  async start(stored: Record<string, unknown> = {}) {
    await this.open(this.url + NOTES_PAGE)
    for (const [key, value] of Object.entries(stored))
      await this.engine.evaluate((name, text) => localStorage.setItem(name, text), key, JSON.stringify(value))
    await this.open(this.url)
    await this.sees('home')
  }

  open = (url: string) => this.navigate(() => this.engine.open(url))

  reload = () => this.navigate(() => this.engine.reload())

  expectTexts = (testId: string) => eventually(() => this.engine.evaluate(shownTexts, testId), testId)

  sees = (testId: string, text = '') => this.expectTexts(testId).toContainEqual(expect.stringContaining(text))

  async tap(...testIds: string[]) {
    for (const testId of testIds) await this.engine.click(await this.reach(testId))
  }

  /** Holds an exam's row until the app asks whether to delete it. */
  async holdRow(name: string) {
    await this.engine.hold(await this.reach('exam-row', name))
    await this.sees('confirm-accept')
    await this.engine.release()
  }

  /** Types into empty fields, by name. */
  async fill(values: Record<string, string>) {
    for (const [field, text] of Object.entries(values)) {
      await this.focus(`field-${field}`)
      await this.engine.type(text)
      await this.expectTexts(`field-${field}`).toEqual([text])
    }
  }

  /** Puts text on the clipboard from another page. Call it before `start`. */
  async copy(text: string) {
    await this.open(this.url + NOTES_PAGE)
    await this.engine.evaluate((notes) => void (document.querySelector('textarea')!.value = notes), text)
    await this.focus('notes')
    await this.engine.pressWithControl('a')
    await this.engine.pressWithControl('c')
  }

  async pasteInto(testId: string) {
    await this.focus(testId)
    await this.engine.pressWithControl('v')
  }

  private async navigate(go: () => Promise<unknown>) {
    await this.engine.evaluate(finishPage)
    await go()
    await eventually(() => this.engine.evaluate(isNewPage), 'a new page has loaded').toBe(true)
  }

  private async focus(testId: string) {
    await this.tap(testId)
    await eventually(() => this.engine.evaluate(focusedId)).toBe(testId)
  }

  private async reach(testId: string, text = '') {
    let centre: Point | null
    const look = async () => (centre = await this.engine.evaluate(reachableCentre, testId, text))
    await eventually(look, `${testId} can be tapped`).not.toBeNull()
    return centre!
  }
}
