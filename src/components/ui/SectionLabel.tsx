/** A heading in capitals, with a rule below. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { space } from '../../theme';
import { Words } from './Words';

interface SectionLabelProps {
  title: string;
}

export function SectionLabel({ title }: SectionLabelProps) {
  const { palette } = useAppearance();
  return (
    <View style={[styles.section, { borderColor: palette.rule }]}>
      <Words
        role="heading"
        aria-level={2}
        size="detail"
        weight="600"
        ink="faint"
        style={styles.title}
      >
        {title}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: space.snug, borderBottomWidth: 1 },
  title: { textTransform: 'uppercase', letterSpacing: 0.5 },
});
