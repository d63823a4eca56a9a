import { expect } from '@playwright/test'

const FOLDED = ['courseYear', 'examType', 'inAverage', 'notes']
const PICKERS = ['gender', 'degreeType', 'newDegree']

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value))

/** What a student can do in one browser tab. */
export class Student {
  constructor(
    public page,
    public url
  ) {}

  id = (testId) => this.page.getByTestId(testId)
  tap = (testId) => this.id(testId).click()
  rows = () => this.id('exam-row')
  row = (text) => this.rows().filter({ has: this.page.getByText(text, { exact: true }) })
  dialog = () => this.page.getByRole('dialog')

  /** It takes its turn at the app's lock, and so waits for a change that has begun. */
  storage = () =>
    this.page.evaluate(() => navigator.locks.request('exam-record', () => ({ ...localStorage })))

  stored = async (key = 'exams:v1') => JSON.parse((await this.storage())[key] ?? null)
  storedKeys = async () => Object.keys(await this.storage()).sort()

  /** Starts the app on the given stored values, as objects or as raw text. `keys` holds any others. */
  async start({ exams, profile, plan, keys, tab } = {}) {
    const values = Object.entries({ 'exams:v1': exams, 'profile:v1': profile, 'plan:v1': plan, ...keys })
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, asText(value)])
    if (values.length > 0) {
      // Any file of the same origin gives access to the storage before the app runs.
      await this.page.goto(`${this.url}metadata.json`)
      await this.page.evaluate(
        (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
        values
      )
    }
    await this.restart()
    if (tab) await this.tap(`tab-${tab}`)
  }

  async restart() {
    await this.page.goto(this.url)
    await expect(this.id('stat-takenCount')).toBeVisible()
  }

  /** Fills fields by name: types into inputs, and taps choices and switches. */
  async fill(values) {
    for (const [field, value] of Object.entries(values)) {
      if (FOLDED.includes(field) && value !== null) await this.unfold()
      if (PICKERS.includes(field)) await this.tap(`field-${field}`)
      if (field === 'resultKind') await this.tap(`kind-${value}`)
      else if (['courseYear', 'examType', ...PICKERS].includes(field)) await this.tap(`${field}-${value}`)
      else if (value === true) await this.tap(`field-${field}`)
      else if (value !== null && value !== false) await this.id(`field-${field}`).fill(String(value))
    }
  }

  /** Opens the folded part of the Exam Form, if the form has one that is closed. */
  async unfold() {
    await this.id('field-name').or(this.id('import-missing')).last().waitFor()
    const row = this.id('form-more').and(this.page.getByRole('button', { expanded: false }))
    if (await row.isVisible()) await row.click()
  }

  async addExam(values) {
    await this.tap('tab-exams')
    await this.tap('add-exam')
    await this.fill(values)
    await this.tap('save-exam')
    await expect(this.id('save-exam')).toBeHidden()
  }

  async expectStats(stats) {
    await this.tap('tab-home')
    for (const [field, text] of Object.entries(stats))
      await expect(this.id(`stat-${field}`)).toHaveText(String(text))
  }

  expectToast = (text) => expect(this.id('toast')).toContainText(text)

  longPress = (row) => row.click({ delay: 700 })

  async deleteRow(row) {
    await this.longPress(row)
    await this.tap('confirm-accept')
  }

  /** Drags from a row's centre, or holds still for `holdMs`. */
  async drag(row, { by = 'mouse', dx = 0, dy = 0, holdMs = 0 }) {
    await row.hover()
    const box = await row.boundingBox()
    const at = (step) => ({
      x: box.x + box.width / 2 + (dx * step) / 8,
      y: box.y + box.height / 2 + (dy * step) / 8
    })
    const { mouse } = this.page
    const cdp = await this.page.context().newCDPSession(this.page)
    const touch = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints })

    await (by === 'touch' ? touch('touchStart', at(0)) : mouse.down())
    await this.page.waitForTimeout(holdMs)
    for (let step = 1; step <= 8 && (dx || dy); step++) {
      await (by === 'touch' ? touch('touchMove', at(step)) : mouse.move(at(step).x, at(step).y))
    }
    await (by === 'touch' ? touch('touchEnd') : mouse.up())
  }

  swipe = (row, by = 'mouse') => this.drag(row, { by, dx: -110 })

  async chooseFromMenu(item) {
    await this.tap('exams-menu')
    await this.tap(`menu-${item}`)
  }

  async importFile(content, open = () => this.chooseFromMenu('import')) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), open()])
    await chooser.setFiles({ name: 'libretto.csv', mimeType: 'text/csv', buffer: Buffer.from(content) })
  }

  async download(open) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), open()])
    const bytes = Buffer.concat(await (await download.createReadStream()).toArray())
    return { name: download.suggestedFilename(), bytes }
  }

  /** Makes every write fail until the returned function is called. */
  async breakWrites() {
    await this.page.evaluate(() => {
      window.realSetItem = Storage.prototype.setItem
      Storage.prototype.setItem = () => {
        throw new DOMException('Full', 'QuotaExceededError')
      }
    })
    return () => this.page.evaluate(() => void (Storage.prototype.setItem = window.realSetItem))
  }

  /** Makes reading the exams fail on the next start only. */
  breakNextRead = () =>
    this.page.addInitScript(() => {
      if (location.pathname !== '/' || sessionStorage.broken) return
      sessionStorage.broken = true
      const { getItem } = Storage.prototype
      let failed = false
      Storage.prototype.getItem = function (key) {
        if (key !== 'exams:v1' || failed) return getItem.call(this, key)
        failed = true
        throw new Error('Read failed')
      }
    })

  /** Makes the list and the form throw "Planted" as they draw, until the returned function is called. */
  async plantError() {
    await this.page.evaluate(() => {
      window.realNormalize = String.prototype.normalize
      Object.assign(String.prototype, {
        normalize() {
          throw new Error('Planted')
        }
      })
    })
    return () =>
      this.page.evaluate(() => void Object.assign(String.prototype, { normalize: window.realNormalize }))
  }

  /** Sets the browser's font size to twice its default. Call it before `start`. */
  async doubleTextSize() {
    const cdp = await this.page.context().newCDPSession(this.page)
    await cdp.send('Page.enable')
    await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
  }
}
