import { expect, test } from 'vitest';
import { requireOnlyShipped } from '../../scripts/shippedSources';

const SHIPPED = ['/domain/limits.ts', 'server/main.ts', '/node_modules/some-library/dev/a.test.ts'];

test('the product and its libraries may be bundled', () => {
  expect(() => requireOnlyShipped(SHIPPED)).not.toThrow();
});

test.each(['/dev/terminalMailer.ts', 'test/fakes/MemoryClient.ts', '/src/theme/palettes.test.ts'])(
  '%s fails the build',
  (stray) => {
    expect(() => requireOnlyShipped([...SHIPPED, stray])).toThrow(stray);
  },
);

test('a list of sources that shows nothing fails too', () => {
  expect(() => requireOnlyShipped([])).toThrow('could not be listed');
});
