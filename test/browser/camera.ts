/** A second Chromium whose camera sees a picture that the test draws, so decoding really runs. */

import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import bwip from 'bwip-js';
import { chromiumPath } from '../../scripts/chromium';
import { expect, signInAs, test as base, watchForFaults } from './fixtures';

export const barcode = (bcid, text, width = 420) =>
  `<div style="width: ${width}px; padding: 40px; background: #fff">${bwip.toSVG({ bcid, text })}</div>`;

export const printedCard = (...lines) => `
  <div style="width: 760px; padding: 48px; border-radius: 24px; background: #fff; rotate: -1deg; font: 600 44px/1.7 Arial, sans-serif">
    ${lines.join('<br>')}
  </div>`;

export const test = base.extend({
  /** Opens one of the event's screens as check-in staff, with `picture` held up to the camera. */
  async holdUp({ browser, track, event }, provide, testInfo) {
    let withCamera;
    let faults = [];
    await provide(async (picture, screen) => {
      const easel = await browser.newPage({ viewport: { width: 1280, height: 720 } });
      await easel.setContent(
        `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #ddd">${picture}`,
      );
      const film = testInfo.outputPath('camera.mjpeg');
      await writeFile(film, await easel.screenshot({ type: 'jpeg' }));
      await easel.close();

      withCamera = await chromium.launch({
        executablePath: chromiumPath(),
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${film}`],
      });
      const context = await withCamera.newContext({ permissions: ['camera'] });
      faults = watchForFaults(context, track.origin);
      const page = await context.newPage();
      const desk = await event.hire('checkin');
      await signInAs(page, track.origin, desk);
      await page.goto(`${track.origin}/event/${event.eventId}${screen}`);
      return { page, desk };
    });
    await withCamera?.close();
    expect(faults).toEqual([]);
  },
});
