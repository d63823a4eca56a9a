// Takes the README's pictures from the exported web build.
import { chromium } from '@playwright/test'
import { browserLaunchOptions } from './lib/chromium'
import { serveFolder } from './lib/staticServer'

const SAMPLE_RECORD = `name,date,credits,result,course_year,type
Analisi I,2024-01-22,12,24,1,mandatory
Geometria,2024-02-12,6,27,1,mandatory
Fondamenti di informatica,2024-06-11,9,30L,1,mandatory
Fisica I,2024-07-03,9,25,1,mandatory
Chimica,2024-09-09,6,26,1,mandatory
Analisi II,2025-01-20,9,27,2,mandatory
Inglese B2,2025-02-04,3,idoneita,2,other
Probabilità e statistica,2025-02-17,6,29,2,mandatory
Basi di dati,2025-06-09,9,30L,2,mandatory
Economia aziendale,2025-07-01,6,28,2,elective`

const SITTINGS = [
  ['Fisica II', '2026-01-22'],
  ['Sistemi operativi', '2026-02-09']
] as const

async function main() {
  const server = await serveFolder('dist')
  const browser = await chromium.launch(browserLaunchOptions())
  const page = await browser.newPage({
    viewport: { width: 390, height: 780 },
    deviceScaleFactor: 2,
    locale: 'en-GB'
  })
  const id = (testId: string) => page.getByTestId(testId)

  async function shoot(name: string) {
    await id('toast').waitFor({ state: 'hidden' })
    await page.waitForTimeout(500)
    await page.screenshot({ path: `docs/screenshots/${name}.png` })
  }

  await page.clock.setSystemTime(new Date(2026, 0, 10, 12))
  await page.goto(server.url)
  await id('tab-profile').click()
  await id('field-faculty').fill('Ingegneria')
  await id('field-degreeType').click()
  await id('degreeType-bachelor').click()
  await id('save-profile').click()
  await id('toast').waitFor()

  await id('tab-exams').click()
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), id('empty-import').click()])
  await chooser.setFiles({ name: 'exams.csv', mimeType: 'text/csv', buffer: Buffer.from(SAMPLE_RECORD) })
  await id('import-append').click()
  await id('undo-bar').waitFor()
  await id('undo-bar').waitFor({ state: 'hidden' })
  await shoot('exams')

  await id('exams-to-take').click()
  for (const [name, date] of SITTINGS) {
    await id('add-exam').click()
    await id('field-name').fill(name)
    await id('credits-9').click()
    await id('field-date').fill(date)
    await id('save-planned').click()
  }
  await id('tab-profile').click()
  await id('profile-deadlines').click()
  await id('add-deadline').click()
  await id('start-scholarship').click()
  await id('field-credits').fill('105')
  await id('save-deadline').click()
  await id('toast').waitFor()
  await id('go-back').click()

  await id('tab-home').click()
  await id('reminder-dismiss').click()
  await id('open-graduation').click()
  await id('field-goal').fill('105')
  await id('field-thesisPoints').fill('4')
  await id('field-ungradedTotal').fill('15')
  await id('field-ungradedTotal').blur()
  await id('graduation-needed').waitFor()
  await id('go-back').click()
  await id('open-graduation').click()
  await shoot('graduation')
  await id('open-what-if').last().click()
  await id('field-grade').first().fill('28')
  await id('field-grade').last().fill('25')
  await id('field-grade').last().blur()
  await shoot('what-if')
  await id('go-back').last().click()
  await id('go-back').click()
  await shoot('home')
  await id('tab-charts').click()
  await shoot('charts')

  await id('tab-exams').click()
  await id('add-exam').click()
  await id('suggestion').last().click()
  await id('field-grade').fill('24')
  await shoot('form')

  await browser.close()
  server.close()
}

void main()
