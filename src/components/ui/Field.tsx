/** A text input with its label above and its error below. */

import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppearance } from '../../hooks/useAppearance';
import { clearPreviousTap } from '../../hooks/useDoubleTapGuard';
import { corner, space, target, typeSize } from '../../theme';
import { Column } from './Column';
import { Words } from './Words';

export interface FieldProps extends Omit<TextInputProps, 'style' | 'editable'> {
  label: string;
  hint?: string;
  error?: string;
  disabled?: boolean;
  /** Large and widely spaced, for a code or an ID. */
  code?: boolean;
}

export function Field({ label, hint, error, disabled, code, ...input }: FieldProps) {
  const { palette, textScale } = useAppearance();
  const announced = useAnnouncement(error);
  const look = {
    color: disabled ? palette.faint : palette.main,
    backgroundColor: disabled ? palette.page : palette.well,
    borderColor: error ? palette.red : palette[disabled ? 'rule' : 'edge'],
    fontSize: typeSize[code ? 'plate' : 'body'] * textScale,
  };
  return (
    <Column gap="tight">
      <Words size="detail" weight="600" ink="secondary">
        {label}
      </Words>
      <TextInput
        aria-label={label}
        editable={!disabled}
        // A browser makes an input that isn't editable only read-only, unless told this as well.
        {...{ disabled }}
        // Two taps with typing between them are not a double tap.
        onChange={clearPreviousTap}
        autoCorrect={false}
        placeholderTextColor={palette.faint}
        style={[styles.input, code && styles.code, input.multiline && styles.tall, look]}
        {...input}
      />
      {error ? (
        <Words size="detail" weight="500" ink="red" {...announced}>
          {error}
        </Words>
      ) : null}
      {hint && !error ? (
        <Words size="detail" ink="faint">
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: target.standard,
    paddingHorizontal: space.base,
    paddingVertical: space.snug,
    borderWidth: 1,
    borderRadius: corner.row,
  },
  code: { minHeight: target.gloved, fontWeight: '600', letterSpacing: 3 },
  tall: { minHeight: 2 * target.standard, textAlignVertical: 'top' },
});
