/** A rider's plate and name, at the top of whatever is about them. */

import { formatName } from '../../../domain/names';
import type { Racer } from '../../../domain/records';
import { Column, NumberTile, Row, Words } from '../ui';

interface RiderHeadingProps {
  racer: Racer;
  detail: string;
}

export function RiderHeading({ racer, detail }: RiderHeadingProps) {
  return (
    <Row gap="base">
      <NumberTile text={racer.number} size="heading" />
      <Column fill>
        <Words size="plate" weight="700">
          {formatName(racer)}
        </Words>
        {detail ? <Words ink="secondary">{detail}</Words> : null}
      </Column>
    </Row>
  );
}
