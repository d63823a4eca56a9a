import { test as base, expect } from '@playwright/test'
import { Student } from './student'

export { expect }

export async function slowDown(page, rate) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Emulation.setCPUThrottlingRate', { rate })
}

/** Every test fails on a console error, an uncaught exception or a request to another host. */
export const test = base.extend({
  expectedError: [null, { option: true }],
  appUrl: ({}, use) => use(process.env.APP_URL),
  student: async ({ context, page, expectedError, appUrl: url }, use) => {
    const complaints = []
    context.on('console', (message) => message.type() === 'error' && complaints.push(message.text()))
    context.on('weberror', (error) => complaints.push(String(error.error())))
    context.on('request', (request) => {
      if (!request.url().startsWith(url) && !/^(data|blob):/.test(request.url()))
        complaints.push(request.url())
    })
    if (process.env.SLOWDOWN) await slowDown(page, Number(process.env.SLOWDOWN))
    await use(new Student(page, url))
    expect(complaints.filter((text) => !expectedError?.test(text))).toEqual([])
  }
})
