/** A class that a rider might move to: its open gates, or why it is ruled out. */

import { can } from '../../../domain/permissions';
import type { OpenDivision, TransferChoice } from '../../../domain/transfers';
import { counted, dotted } from '../../../domain/wording';
import { useRaceDay } from '../../hooks';
import { Column, Icon, IconTile, ListRow, Words } from '../ui';

interface ClassRowProps {
  choice: TransferChoice;
  onChoose: () => void;
}

const BARRED = {
  alreadyEntered: 'Already entered in this class',
  allRaced: 'All of its motos have been raced',
};

export function gatesLabel({ riders, full }: OpenDivision, capacity: number): string {
  return `${full ? 'Gate at capacity' : `${counted(capacity - riders, 'gate')} open`} (${riders}/${capacity})`;
}

function roomIn({ raceClass, divisions }: TransferChoice): string {
  const lines = divisions.map((division) =>
    dotted([
      divisions.length > 1 && `Division ${division.target.division}`,
      gatesLabel(division, raceClass.gateCapacity),
    ]),
  );
  return lines.join('\n') || 'No motos yet';
}

export function ClassRow({ choice, onChoose }: ClassRowProps) {
  const { role } = useRaceDay();
  const { raceClass, barred, divisions } = choice;
  const full = divisions.length > 0 && divisions.every((division) => division.full);
  const needsPromoter = full && !can(role, 'overfillGate');
  const ruledOut = barred !== undefined || needsPromoter;
  const detail = barred
    ? BARRED[barred]
    : `${roomIn(choice)}${needsPromoter ? '. Only a promoter can override that.' : ''}`;
  const openTone = full ? 'amber' : 'indigo';

  return (
    <ListRow label={`${raceClass.name}: ${detail}`} disabled={ruledOut} onPress={onChoose}>
      <IconTile
        icon={ruledOut ? 'ban-outline' : 'swap-horizontal-outline'}
        tone={ruledOut ? 'faint' : openTone}
      />
      <Column fill>
        <Words weight="500" ink={ruledOut ? 'faint' : 'main'}>
          {raceClass.name}
        </Words>
        <Words size="detail" ink={full && !barred ? 'amber' : 'faint'}>
          {detail}
        </Words>
      </Column>
      {!ruledOut && <Icon name="chevron-forward" size={20} ink="faint" />}
    </ListRow>
  );
}
