/** One racer's membership verdict, with the camera ready for their card's QR code. */

import { router } from 'expo-router';
import { useState } from 'react';
import type { Card } from '../../../domain/cards/card';
import { readCardCode } from '../../../domain/cards/cardCode';
import { doubtAbout, recordCard } from '../../../domain/cards/cardHolders';
import type { Listing } from '../../../domain/entryList';
import { cardLabel } from '../../../domain/labels';
import { membershipReasons } from '../../../domain/verdictReasons';
import { useCamera, usePlaces, useRaceDay, useSubmit } from '../../hooks';
import { MEMBERSHIP } from '../entries/statuses';
import { EntryScreen } from '../racer/EntryScreen';
import { NoCamera } from '../scanning/NoCamera';
import { RawCode } from '../scanning/RawCode';
import { Viewfinder } from '../scanning/Viewfinder';
import { Button, Confirm, goBack, Page, Row, Sheet, Verdict, Words } from '../ui';
import { CardForm } from './CardForm';

export function MembershipVerify({ entry, racer }: Listing) {
  const { day } = useRaceDay();
  const places = usePlaces();
  const camera = useCamera();
  const submit = useSubmit();
  const [typing, setTyping] = useState<{ rawCode?: string }>();
  const [doubted, setDoubted] = useState<{ card: Card; doubt: string }>();

  async function record(card: Card) {
    if (await submit([recordCard(card, racer, entry)], { message: 'Card saved' }))
      setDoubted(undefined);
  }

  function read(text: string) {
    const card = readCardCode(text);
    if (!card) return setTyping({ rawCode: text });
    const doubt = doubtAbout(day, card, racer);
    if (doubt) setDoubted({ card, doubt });
    else void record(card);
  }

  const scanning = !typing && !camera.problem;
  return (
    <EntryScreen
      title="Verify Membership"
      entry={entry}
      racer={racer}
      footer={
        scanning && <Button large title="Done" onPress={() => goBack(places.entry(entry.id))} />
      }
    >
      <Page>
        <Verdict {...MEMBERSHIP[entry.membershipStatus]} reasons={membershipReasons(day, racer)} />
        {camera.problem && <NoCamera problem={camera.problem} />}
        {typing?.rawCode ? <RawCode text={typing.rawCode} /> : null}
        {scanning ? (
          <>
            <Words ink="secondary" centred>
              Hold up the QR code on the card.
            </Words>
            <Viewfinder camera={camera} subject="qr" onScan={doubted ? undefined : read} />
            <Row wrap>
              <Button grow title="Type it in" look="outlined" onPress={() => setTyping({})} />
              <Button
                grow
                title="Read printed card"
                look="outlined"
                onPress={() => router.push(places.cardScan(entry.id))}
              />
            </Row>
          </>
        ) : (
          <CardForm entry={entry} racer={racer} />
        )}
        {typing && !camera.problem && (
          <Button title="Back to the camera" look="outlined" onPress={() => setTyping(undefined)} />
        )}
      </Page>
      {doubted && (
        <Sheet title="Use this card?" onClose={() => setDoubted(undefined)}>
          <Confirm
            body={`${cardLabel(doubted.card)}. ${doubted.doubt}`}
            action="Use this card"
            onCancel={() => setDoubted(undefined)}
            onConfirm={() => record(doubted.card)}
          />
        </Sheet>
      )}
    </EntryScreen>
  );
}
