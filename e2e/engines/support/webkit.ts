import { Builder, Key } from 'selenium-webdriver'
import { DriverService } from 'selenium-webdriver/remote'
import { programOf } from '../../../scripts/lib/enginePrograms'
import { type Engine, PHONE, type Point } from './engine'
import { freePort } from './ports'

// The toolbar keeps a window at least 447 pixels wide. At this scale, fewer points fit in it.
const SCALE = 1.5
const TOOLBAR_HEIGHT = 38

// In English and on the tests' own screen, whatever the desktop has, and without its accessibility service.
const ENVIRONMENT = {
  GDK_DPI_SCALE: String(SCALE),
  GDK_BACKEND: 'x11',
  LC_ALL: 'C.UTF-8',
  NO_AT_BRIDGE: '1',
  WEBKIT_A11Y_BUS_ADDRESS: ''
}

const inPixels = ({ x, y }: Point) => ({ x: Math.round(x * SCALE), y: Math.round(y * SCALE) })

/** WebKitGTK's MiniBrowser, which speaks only classic WebDriver. Given a running driver, Selenium downloads nothing. */
export async function startWebKit(): Promise<Engine> {
  const port = await freePort()
  const service = new DriverService.Builder(programOf('webkit2gtk-driver'))
    .setHostname('127.0.0.1')
    .setPort(port)
    .addArguments(`--port=${port}`)
    .setEnvironment({ ...process.env, ...ENVIRONMENT })
    .build()
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build()

  await driver
    .manage()
    .window()
    .setRect({ width: PHONE.width * SCALE, height: PHONE.height * SCALE + TOOLBAR_HEIGHT })

  const pointAt = (point: Point) => driver.actions().move({ ...inPixels(point), duration: 0 })
  return {
    open: (url) => driver.get(url),
    reload: () => driver.navigate().refresh(),
    evaluate: (task, ...args) => driver.executeScript(task, ...args),
    click: (point) => pointAt(point).click().perform(),
    hold: (point) => pointAt(point).press().perform(),
    release: () => driver.actions().release().perform(),
    type: (text) => driver.actions().sendKeys(text).perform(),
    pressWithControl: (key) =>
      driver.actions().keyDown(Key.CONTROL).sendKeys(key).keyUp(Key.CONTROL).perform(),
    close: () => driver.quit().finally(() => service.kill())
  }
}
