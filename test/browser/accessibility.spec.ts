import AxeBuilder from '@axe-core/playwright';
import { everyScreen } from '../support/everyScreen';
import { button, expect, field, shown, signInAs, test } from './fixtures';

/** What to tap on a screen to bring up its sheets and other states, checking after each tap. */
const TAPS = {
  '(crew)/index': ['Settings', 'Close', 'Account', 'Sign out'],
  entries: [/^Check in #7 /],
  transfer: [/^250 C/],
  'staging/[motoId]': ['Staging settings', 'Close', /^Menu for #23/, /^Edit bike/],
  announcer: [/^#23/],
  'scoring/[motoId]': [/^Plate #23/, /muddy/, 'Submit', /^2nd/],
  staff: ['Regenerate'],
};

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any screen, in ${colorScheme}`, async ({
    page,
    track,
    event,
  }) => {
    test.setTimeout(360_000);
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await event.desktop.callMoto({ motoId: 'open-m1' });
    await page.route('**/checkin', (route) => route.abort());
    const found = [];
    async function audit(where) {
      const { violations } = await new AxeBuilder({ page }).analyze();
      for (const { id, nodes } of violations.filter(({ impact }) =>
        ['serious', 'critical'].includes(impact),
      )) {
        found.push(`${where}: ${id} at ${nodes[0].html.slice(0, 160)}`);
      }
    }

    await page.goto('/');
    await expect(field(page, 'Email address')).toBeVisible();
    await audit('sign-in');

    await signInAs(page, track.origin, await event.hire('promoter'));
    for (const { route, path, text } of everyScreen(event)) {
      await page.goto(path);
      await expect(shown(page, text).first()).toBeVisible();
      await audit(route);
      for (const name of Object.entries(TAPS).find(([ending]) => route.endsWith(ending))?.[1] ??
        []) {
        await button(page, name).click();
        await audit(`${route} after ${name}`);
      }
    }
    expect(found).toEqual([]);
  });
}
