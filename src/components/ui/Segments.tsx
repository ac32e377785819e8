/** A round track of segments, with the chosen one solid. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target } from '../../theme';
import type { ChoiceProps } from './choice';
import { Touch } from './Touch';
import { Words } from './Words';

export function Segments<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
}: ChoiceProps<Value>) {
  const { palette } = useAppearance();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.well }]}
    >
      {choices.map(({ value, title, detail }) => {
        const ink = value === chosen ? 'onFill' : 'secondary';
        return (
          <Touch
            key={value}
            role="radio"
            label={detail ? `${title} ${detail}` : title}
            aria-checked={value === chosen}
            onPress={() => onChoose(value)}
            style={[styles.segment, value === chosen && { backgroundColor: palette.fill }]}
          >
            <Words size="detail" weight="600" ink={ink} centred>
              {title}
            </Words>
            {detail ? (
              <Words size="caption" ink={ink}>
                {detail}
              </Words>
            ) : null}
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.round },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: target.gloved,
    minHeight: target.standard,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.snug,
    paddingVertical: space.tight,
    borderRadius: corner.round,
  },
});
