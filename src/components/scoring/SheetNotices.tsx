/** Where this result stands, and what is keeping it from being submitted. */

import type { ResultStanding } from '../../../domain/scoring/standing';
import { counted } from '../../../domain/wording';
import { useAnnouncement, type Scoring } from '../../hooks';
import { Button, Column, Notice } from '../ui';
import { RESULT_STATE } from './statuses';

interface SheetNoticesProps {
  scoring: Scoring;
}

const EXPLANATIONS: Partial<Record<ResultStanding['state'], string>> = {
  waiting: 'It is saved on this device, and goes by itself when there is a signal.',
  submitted: 'The desktop has yet to accept or reject it.',
  accepted: 'To correct it, change the order and submit again.',
  superseded: 'The desktop has since accepted another result for this moto.',
};

function obstacles({ missing, muddy, removed }: Scoring): string {
  return [
    missing.length > 0 && `Place or flag ${counted(missing.length, 'missing rider')}.`,
    muddy.length > 0 && `Name or remove ${counted(muddy.length, 'muddy plate')}.`,
    removed.length > 0 && `Remove ${counted(removed.length, 'rider')} no longer in this moto.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function SheetNotices({ scoring }: SheetNoticesProps) {
  const { state, reason, anothers } = scoring.standing;
  const { word, ...look } = RESULT_STATE[state];
  const body = reason ?? EXPLANATIONS[state];
  const title = reason ? `${word}, and back in draft` : word;
  const announced = useAnnouncement(scoring.blocked ? obstacles(scoring) : body && title);

  return (
    <Column gap="snug" {...announced}>
      {scoring.blocked && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          title="Can't submit yet"
          body={obstacles(scoring)}
        />
      )}
      {anothers && (
        <Notice
          {...look}
          title={`${word}, from another scorer`}
          body="You can still score it yourself, or start from theirs."
        >
          <Button
            title="Copy their order"
            look="outlined"
            onPress={() => scoring.mark({ kind: 'copy', rows: anothers.rows })}
          />
        </Notice>
      )}
      {body && !anothers ? <Notice {...look} title={title} body={body} /> : null}
      {scoring.unreadable && (
        <Notice
          tone="amber"
          icon="alert-circle-outline"
          title="An earlier draft can't be read"
          body="It is still on this device, untouched. This sheet is kept beside it."
        />
      )}
    </Column>
  );
}
