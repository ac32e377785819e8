/** The order so far in lap mode. */

import { finishLabel } from '../../../domain/announcing';
import { lapStandings } from '../../../domain/scoring/scoreSheet';
import { counted } from '../../../domain/wording';
import { Page, SectionLabel, Words } from '../ui';
import { ScoredRow } from './ScoredRow';

interface RunningOrderProps {
  crossings: string[];
}

export function RunningOrder({ crossings }: RunningOrderProps) {
  return (
    <Page gap="snug">
      <SectionLabel title="Running order" />
      {crossings.length === 0 && (
        <Words size="detail" ink="faint">
          Riders are ordered by laps, then by who crossed first.
        </Words>
      )}
      {lapStandings(crossings).map(({ id, laps }, index) => (
        <ScoredRow
          key={id}
          id={id}
          standing={finishLabel({ place: index + 1, flag: 'finished' })}
          note={{ icon: 'refresh-outline', word: counted(laps, 'lap'), tone: 'faint' }}
        />
      ))}
    </Page>
  );
}
