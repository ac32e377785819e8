/** Bordered options of equal width, side by side or as rows, with the chosen one tinted. */

import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target } from '../../theme';
import type { ChoiceProps } from './choice';
import { Column } from './Column';
import { Icon } from './Icon';
import { Touch } from './Touch';
import { Words } from './Words';

interface OptionsProps<Value extends string> extends ChoiceProps<Value> {
  stacked?: boolean;
}

export function Options<Value extends string>({
  label,
  choices,
  chosen,
  onChoose,
  stacked,
}: OptionsProps<Value>) {
  const { palette } = useAppearance();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.options, !stacked && styles.across]}>
      {choices.map(({ value, title, detail }) => {
        const isChosen = value === chosen;
        const colours = isChosen
          ? { backgroundColor: palette.indigoWash, borderColor: palette.indigo }
          : { backgroundColor: palette.card, borderColor: palette.rule };
        return (
          <Touch
            key={value}
            role="radio"
            label={detail ? `${title}: ${detail}` : title}
            aria-checked={isChosen}
            onPress={() => onChoose(value)}
            style={[styles.option, stacked ? styles.row : styles.equal, colours]}
          >
            {stacked && (
              <Icon
                name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                ink={isChosen ? 'indigo' : 'faint'}
              />
            )}
            <Column fill>
              <Words
                weight={isChosen ? '600' : '400'}
                ink={isChosen ? 'indigo' : 'main'}
                centred={!stacked}
              >
                {title}
              </Words>
              {detail ? (
                <Words size="detail" ink="faint" centred={!stacked}>
                  {detail}
                </Words>
              ) : null}
            </Column>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.snug },
  across: { flexDirection: 'row' },
  option: {
    minHeight: target.standard,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.snug,
    borderWidth: 1,
    borderRadius: corner.row,
  },
  row: { gap: space.base, paddingHorizontal: space.base },
  equal: { flex: 1 },
});
