/** Draws every icon from assets/images/gate.svg. */

import { readFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { FIXED } from '../src/theme';
import { chromiumPath } from './chromium';

const SQUARE = `background: ${FIXED.brand}`;
const ROUNDED = `${SQUARE}; border-radius: 22%`;

const ICONS = [
  { path: 'assets/images/icon.png', size: 1024, style: SQUARE },
  { path: 'assets/images/adaptive-icon.png', size: 1024, style: 'scale: 0.66' },
  { path: 'assets/images/splash.png', size: 512, style: ROUNDED },
  { path: 'assets/images/mark.png', size: 96, style: ROUNDED },
  { path: 'public/icon-192.png', size: 192, style: SQUARE },
  { path: 'public/icon-512.png', size: 512, style: SQUARE },
];

const gate = await readFile('assets/images/gate.svg', 'utf8');
const browser = await chromium.launch({ executablePath: chromiumPath() });
for (const { path, size, style } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; ${style} }</style>${gate}`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
