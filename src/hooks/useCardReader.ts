/** Reads a photo of a membership card. */

import { useEffect, useState } from 'react';
import { readCardText, type CardText } from '../../domain/cards/cardText';
import type { Racer } from '../../domain/records';
import { readPhoto, warmUpReader } from '../services/textReader';

interface Reading {
  busy?: boolean;
  card?: CardText;
  /** Why the last photo gave nothing. */
  trouble?: string;
}

const UNREADABLE = 'Fill the frame with the card, keep glare off it and hold still. Or type it in.';
const NO_READER =
  "Text recognition isn't ready on this device. It may need a signal the first time. Type the card in.";

/** Fetches what the reader needs before a card is held up. */
export function useWarmReader(wanted = true): void {
  useEffect(() => {
    // Reading a card reports the same failure, where it can be acted on.
    if (wanted) warmUpReader().catch(() => {});
  }, [wanted]);
}

export function useCardReader(racer: Racer) {
  const [reading, setReading] = useState<Reading>({});
  useWarmReader();

  return {
    ...reading,
    retake: () => setReading({}),
    async read(takePhoto: () => Promise<string | undefined>) {
      setReading({ busy: true });
      const photo = await takePhoto().catch(() => undefined);
      try {
        const card = photo ? readCardText(await readPhoto(photo), racer) : undefined;
        setReading(card ? { card } : { trouble: UNREADABLE });
      } catch {
        setReading({ trouble: NO_READER });
      }
    },
  };
}
