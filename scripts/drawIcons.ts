import { chromium } from '@playwright/test'
import { colors } from '../src/theme/colors'
import { browserLaunchOptions } from './lib/chromium'

// An open record book under a graduate's cap, on a square of 100.
const MARK = `
  <path d="M50 18 84 32 50 46 16 32Z" fill="${colors.onPrimary}"/>
  <path d="M79 34v13" stroke="${colors.onPrimary}" stroke-width="2.4" stroke-linecap="round"/>
  <path d="M48 57C40 51 30 50 21 52v24c9-2 19-1 27 5Z" fill="${colors.onPrimary}"/>
  <path d="M52 57c8-6 18-7 27-5v24c-9-2-19-1-27 5Z" fill="${colors.tintStrong}"/>
  <path d="m59 66 4.5 4 8.5-10" fill="none" stroke="${colors.primary}" stroke-width="3.2" stroke-linecap="round" stroke-linejoin="round"/>`

const ground = (radius: number) => `
  <linearGradient id="g" x2="1" y2="1">
    <stop stop-color="${colors.primary}"/><stop offset="1" stop-color="${colors.primaryBright}"/>
  </linearGradient>
  <rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`

const mark = (scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${MARK}</g>`

const PICTURES = [
  { name: 'assets/icon', size: 1024, drawing: ground(0) + mark(0.9) },
  // Android masks all but the middle two thirds.
  { name: 'assets/adaptive-icon', size: 1024, drawing: mark(0.62) },
  { name: 'assets/splash', size: 512, drawing: mark(0.8) },
  { name: 'assets/favicon', size: 96, drawing: ground(22) + mark(1.05) },
  { name: 'public/icons/apple-touch-180', size: 180, drawing: ground(0) + mark(0.9) },
  { name: 'public/icons/icon-192', size: 192, drawing: ground(22) + mark(0.9) },
  { name: 'public/icons/icon-512', size: 512, drawing: ground(22) + mark(0.9) },
  { name: 'public/icons/maskable-512', size: 512, drawing: ground(0) + mark(0.75) }
]

async function main() {
  const browser = await chromium.launch(browserLaunchOptions())
  for (const { name, size, drawing } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`
    )
    await page.screenshot({ path: `${name}.png`, omitBackground: true })
  }
  await browser.close()
}

void main()
