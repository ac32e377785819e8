/** A card that opens one of the role's tools, with a live line about it. */

import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAppearance, useLayout } from '../../hooks';
import { corner, space, span } from '../../theme';
import { Column, Icon, IconTile, Touch, Words, type IconName } from '../ui';

interface HomeTileProps {
  icon: IconName;
  title: string;
  summary: string;
  href: Href;
}

export function HomeTile({ icon, title, summary, href }: HomeTileProps) {
  const { palette } = useAppearance();
  const { width } = useLayout();
  return (
    <Touch
      label={`${title}: ${summary}`}
      onPress={() => router.push(href)}
      style={[
        styles.tile,
        width >= span.twoTiles && styles.half,
        { backgroundColor: palette.card, borderColor: palette.rule },
      ]}
    >
      <IconTile icon={icon} />
      <Column fill>
        <Words size="title" weight="600">
          {title}
        </Words>
        <Words size="detail" ink="secondary">
          {summary}
        </Words>
      </Column>
      <Icon name="chevron-forward" size={20} ink="faint" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '100%',
    flexGrow: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.base,
    padding: space.base,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  half: { flexBasis: '40%' },
});
