import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { chromium } from '@playwright/test'
import { browserLaunchOptions } from '../scripts/lib/chromium'
import { career, detailsOf, threeExams } from './support/samples'
import { Student } from './support/student'
import { expect, test } from './support/test'

const QUIET = [
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync'
]

/** Runs `visit` in a browser of its own on a lasting profile, and then kills every process of that browser. */
async function untilKilled(profile, visit) {
  const asRoot = process.getuid?.() === 0 ? ['--no-sandbox'] : []
  const flags = [
    '--headless',
    '--lang=en-GB',
    '--remote-debugging-port=0',
    `--user-data-dir=${profile}`,
    ...QUIET,
    ...asRoot
  ]
  const child = spawn(browserLaunchOptions().executablePath, flags, {
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe']
  })
  try {
    const address = await new Promise((resolve) =>
      child.stderr.on('data', (chunk) => /ws:\S+/.test(chunk) && resolve(/ws:\S+/.exec(chunk)[0]))
    )
    const page = await (await chromium.connectOverCDP(address)).contexts()[0].newPage()
    await page.setViewportSize({ width: 360, height: 640 })
    await visit(new Student(page, process.env.APP_URL))
  } finally {
    process.kill(-child.pid, 'SIGKILL')
    await once(child, 'exit')
  }
}

test('a career typed through the form survives the browser being killed, and so does a deletion', async () => {
  test.slow()
  const profile = test.info().outputPath('profile')
  await untilKilled(profile, async (student) => {
    await student.start()
    await student.tap('add-first-exam')
    for (const exam of career()) {
      await student.fill(detailsOf(exam))
      await student.tap('save-and-add')
      await expect(student.id('field-name')).toHaveValue('')
    }
  })
  await untilKilled(profile, async (student) => {
    await student.start()
    await student.expectStats({
      takenCount: 24,
      totalCredits: 180,
      weightedMean: '23.66',
      weightedBase: '86.74'
    })
    await student.tap('tab-exams')
    await student.deleteRow(student.rows().first())
    await expect(student.id('undo-bar')).toBeVisible()
  })
  await untilKilled(profile, async (student) => {
    await student.start()
    await student.expectStats({ takenCount: 23 })
  })
})

const CHIMICA = { name: 'Chimica', credits: 6, grade: 28 }

test('a lost store is put back from the snapshot', async ({ student, page }) => {
  await student.start({ exams: threeExams(), profile: { firstName: 'Giulia' } })
  await student.addExam(CHIMICA)
  const exams = await student.stored()
  await page.evaluate(() => localStorage.clear())
  await student.restart()
  await expect(page.getByRole('heading', { name: 'Giulia' })).toBeVisible()
  await expect.poll(() => student.stored()).toEqual(exams)
})

for (const [way, breakCopy] of Object.entries({
  refuses: () => {
    IDBFactory.prototype.open = () => {
      throw new DOMException('Denied', 'SecurityError')
    }
  },
  'never answers': () => {
    IDBFactory.prototype.open = () => ({})
  }
})) {
  test(`the app works while IndexedDB ${way}`, async ({ student, page }) => {
    await page.addInitScript(breakCopy)
    await student.start({ exams: threeExams() })
    await student.addExam(CHIMICA)
    await student.restart()
    await student.expectStats({ takenCount: 4 })
  })
}

test('two tabs that save at the same instant keep both exams', async ({ student, context }) => {
  await student.start()
  const other = new Student(await context.newPage(), student.url)
  await other.start()
  const tabs = [student, other]
  for (const tab of tabs) await tab.tap('add-first-exam')

  for (let round = 1; round <= 6; round++) {
    for (const [index, tab] of tabs.entries()) await tab.fill({ ...CHIMICA, name: `Esame ${round}.${index}` })
    const instant = Date.now() + 300
    const tapAt = (button, time) => {
      while (Date.now() < time);
      button.click()
    }
    await Promise.all(tabs.map((tab) => tab.id('save-and-add').evaluate(tapAt, instant)))
    for (const tab of tabs) await expect(tab.id('field-name')).toHaveValue('')
    await expect.poll(async () => (await student.stored()).length).toBe(2 * round)
  }
})
