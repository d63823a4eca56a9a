import { launch } from 'puppeteer-core'
import { programOf } from '../../../scripts/lib/enginePrograms'
import { type Engine, PHONE } from './engine'

/** Firefox speaks WebDriver BiDi itself, and so needs no geckodriver, which Debian lacks. */
export async function startFirefox(): Promise<Engine> {
  const browser = await launch({
    browser: 'firefox',
    executablePath: programOf('firefox-esr'),
    // The test's own limit applies.
    timeout: 0,
    defaultViewport: PHONE,
    extraPrefsFirefox: {
      'intl.accept_languages': 'en-GB',
      // As on a phone, a scroll bar takes no room.
      'ui.useOverlayScrollbars': 1,
      // The app's host is a bare address. This keeps the browser's own services from calling theirs.
      'network.dns.disabled': true
    }
  })
  const page = await browser.newPage()
  // A test may end on an unsaved form, whose question would hold up the next test. WebKit's driver accepts it by itself.
  page.on('dialog', (dialog) => dialog.type() === 'beforeunload' && dialog.accept())
  const { mouse, keyboard } = page
  return {
    open: (url) => page.goto(url),
    reload: () => page.reload(),
    evaluate: page.evaluate.bind(page) as Engine['evaluate'],
    click: ({ x, y }) => mouse.click(x, y),
    async hold({ x, y }) {
      await mouse.move(x, y)
      await mouse.down()
    },
    release: () => mouse.up(),
    type: (text) => keyboard.type(text),
    async pressWithControl(key) {
      await keyboard.down('Control')
      await keyboard.press(key)
      await keyboard.up('Control')
    },
    close: () => browser.close()
  }
}
