/** A page of short topics, each on a card. */

import { Column, IconTile, Panel, Row, Words, type IconName } from '../ui';

interface TopicsProps {
  topics: readonly { icon: IconName; title: string; body: string }[];
}

export function Topics({ topics }: TopicsProps) {
  return topics.map(({ icon, title, body }) => (
    <Panel key={title}>
      <Row gap="base">
        <IconTile icon={icon} />
        <Column fill>
          <Words role="heading" aria-level={2} size="title" weight="600">
            {title}
          </Words>
        </Column>
      </Row>
      <Words ink="secondary">{body}</Words>
    </Panel>
  ));
}
