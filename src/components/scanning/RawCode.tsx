/** The text of a code that Gatehand doesn't know. It is never stored, and a link is never opened. */

import { Panel, Words } from '../ui';

interface RawCodeProps {
  text: string;
}

export function RawCode({ text }: RawCodeProps) {
  return (
    <>
      <Words ink="secondary">
        This is what the code says. Copy what you need, and enter it by hand.
      </Words>
      <Panel>
        <Words selectable>{text}</Words>
      </Panel>
    </>
  );
}
