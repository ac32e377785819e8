/** All text in the app, at a size from the scale and in an ink from the palette. */

import { Text, type TextProps } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { lineOf, typeSize, type Ink, type TypeSize } from '../../theme';

interface WordsProps extends TextProps {
  size?: TypeSize;
  weight?: '400' | '500' | '600' | '700';
  ink?: Ink;
  centred?: boolean;
}

export function Words({
  size = 'body',
  weight = '400',
  ink = 'main',
  centred,
  style,
  ...text
}: WordsProps) {
  const { palette, textScale } = useAppearance();
  const look = {
    color: palette[ink],
    fontSize: typeSize[size] * textScale,
    lineHeight: lineOf(size) * textScale,
    fontWeight: weight,
    textAlign: centred ? ('center' as const) : undefined,
  };
  return <Text style={[look, style]} {...text} />;
}
