/** A search-as-you-type input that one tap clears. */

import { useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { corner, space, target, typeSize } from '../../theme';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ label, value, onChange }: SearchBoxProps) {
  const { palette, textScale } = useAppearance();
  const input = useRef<TextInput>(null);
  const look = {
    color: palette.main,
    backgroundColor: palette.well,
    borderColor: palette.edge,
    fontSize: typeSize.body * textScale,
  };

  function clear() {
    onChange('');
    input.current?.focus();
  }

  return (
    <View style={styles.box}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.faint}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value !== '' && styles.clearable, look]}
      />
      <View style={styles.lens}>
        <Icon name="search-outline" size={20} ink="faint" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <RoundButton icon="close-circle" label="Clear search" onPress={clear} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: target.standard,
    paddingLeft: space.vast,
    borderWidth: 1,
    borderRadius: corner.card,
  },
  clearable: { paddingRight: space.vast },
  lens: { position: 'absolute', left: space.base, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
