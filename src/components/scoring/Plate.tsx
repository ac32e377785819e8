/** One plate of the scoring grid. Its size never changes, whatever it shows. */

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { plateAndName } from '../../../domain/names';
import type { Racer } from '../../../domain/records';
import { dotted } from '../../../domain/wording';
import { useAppearance } from '../../hooks';
import { corner, type Ink, type Palette } from '../../theme';
import { Words } from '../ui';
import { MultiTouchButton } from './MultiTouchButton';

export type PlateLook = 'open' | 'scored' | 'missing' | 'out';

interface PlateProps {
  entryId: string;
  racer: Racer;
  look: PlateLook;
  /** The place, the laps or a flag. */
  note: string;
  showSurname: boolean;
  size: 'plate' | 'heading';
  onTap?: (entryId: string) => void;
}

const LOOKS: Record<PlateLook, { ink: Ink; ground: keyof Palette; border: keyof Palette }> = {
  open: { ink: 'main', ground: 'card', border: 'edge' },
  scored: { ink: 'onFill', ground: 'fill', border: 'fill' },
  missing: { ink: 'red', ground: 'redWash', border: 'red' },
  out: { ink: 'faint', ground: 'well', border: 'rule' },
};

export const Plate = memo(function Plate({
  entryId,
  racer,
  look,
  note,
  showSurname,
  size,
  onTap,
}: PlateProps) {
  const { palette } = useAppearance();
  const { ink, ground, border } = LOOKS[look];
  return (
    <MultiTouchButton
      label={dotted([`Plate ${plateAndName(racer)}`, note])}
      disabled={!onTap}
      onTap={() => onTap?.(entryId)}
      style={[styles.plate, { backgroundColor: palette[ground], borderColor: palette[border] }]}
    >
      <Words size={size} weight="700" ink={ink} numberOfLines={1} adjustsFontSizeToFit>
        {racer.number}
      </Words>
      {showSurname && (
        <Words size="caption" ink={ink} numberOfLines={1}>
          {racer.lastName}
        </Words>
      )}
      {note ? (
        <Words size="caption" weight="600" ink={ink} numberOfLines={1}>
          {note}
        </Words>
      ) : null}
    </MultiTouchButton>
  );
});

const styles = StyleSheet.create({
  plate: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: corner.row,
  },
});
