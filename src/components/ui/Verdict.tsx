/** A status large enough to read at a glance, with the reasons under it. */

import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, washOf } from '../../theme';
import type { Status } from './Badge';
import { Icon } from './Icon';
import { Row } from './Row';
import { Words } from './Words';

interface VerdictProps extends Status {
  reasons: string[];
}

export function Verdict({ icon, word, tone, reasons }: VerdictProps) {
  const { palette } = useAppearance();
  return (
    <View
      style={[
        styles.verdict,
        { backgroundColor: washOf(palette, tone), borderColor: palette.rule },
      ]}
      {...useAnnouncement(word)}
    >
      <Row>
        <Icon name={icon} size={36} ink={tone} />
        <Words size="headline" weight="700" ink={tone}>
          {word}
        </Words>
      </Row>
      {reasons.map((reason) => (
        <Words key={reason} centred>
          {reason}
        </Words>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: {
    alignItems: 'center',
    gap: space.tight,
    padding: space.base,
    borderWidth: 1,
    borderRadius: corner.card,
  },
});
