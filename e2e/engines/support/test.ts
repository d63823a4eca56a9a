import { test as base, expect } from '@playwright/test'
import type { Engine } from './engine'
import { startFirefox } from './firefox'
import { recordedErrors } from './inPage'
import { type Host, makeSite } from './site'
import { Visitor } from './visitor'
import { startWebKit } from './webkit'

const ENGINES = { webkit: startWebKit, firefox: startFirefox }

export type EngineOption = { engineName: keyof typeof ENGINES }

type Shared = EngineOption & { engine: Engine; site: Awaited<ReturnType<typeof makeSite>> }

/** The tests share a browser, and each has a host of its own. A test fails on a console error or an uncaught one. */
export const test = base.extend<{ host: Host; student: Visitor }, Shared>({
  engineName: ['webkit', { scope: 'worker', option: true }],
  engine: [
    async ({ engineName }, use) => {
      const engine = await ENGINES[engineName]()
      await use(engine)
      await engine.close()
    },
    { scope: 'worker' }
  ],
  site: [
    async ({}, use) => {
      const site = await makeSite()
      await use(site)
      site.remove()
    },
    { scope: 'worker' }
  ],
  host: async ({ site }, use) => {
    const host = await site.serve()
    await use(host)
    host.close()
  },
  student: async ({ engine, host }, use) => {
    await use(new Visitor(engine, host.url))
    expect(await engine.evaluate(recordedErrors)).toBeNull()
  }
})
