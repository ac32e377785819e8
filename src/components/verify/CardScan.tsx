/** Photographs a printed membership card, and has the user confirm what was read. */

import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import type { Listing } from '../../../domain/entryList';
import { useCamera, useCardReader } from '../../hooks';
import { EntryScreen } from '../racer/EntryScreen';
import { NoCamera } from '../scanning/NoCamera';
import { Viewfinder } from '../scanning/Viewfinder';
import { Button, Notice, Page, Row, Words } from '../ui';
import { CardForm } from './CardForm';

export function CardScan(listing: Listing) {
  const camera = useCamera();
  const lens = useRef<CameraView>(null);
  const { busy, card, trouble, read, retake } = useCardReader(listing.racer);
  const [typing, setTyping] = useState(false);

  function backToCamera() {
    setTyping(false);
    retake();
  }

  if (typing || card || camera.problem) {
    return (
      <EntryScreen title="Card Scan" {...listing}>
        <Page>
          {camera.problem && <NoCamera problem={camera.problem} />}
          {card && !typing && (
            <Words ink="secondary">Check these against the card before you confirm.</Words>
          )}
          <CardForm {...listing} read={card} />
          {!camera.problem && (
            <Button
              title="Back to the camera"
              icon="camera-outline"
              look="outlined"
              onPress={backToCamera}
            />
          )}
        </Page>
      </EntryScreen>
    );
  }

  const takePhoto = async () =>
    (await lens.current?.takePictureAsync({ shutterSound: false }))?.uri;
  return (
    <EntryScreen
      title="Card Scan"
      {...listing}
      footer={
        <Row>
          <Button large title="Type it in" look="outlined" onPress={() => setTyping(true)} />
          <Button
            large
            grow
            title="Read card"
            icon="camera-outline"
            busy={busy}
            disabled={!camera.View}
            onPress={() => read(takePhoto)}
          />
        </Row>
      }
    >
      <Page>
        {trouble ? (
          <Notice
            tone="amber"
            icon="eye-off-outline"
            title="Couldn't read that card"
            body={trouble}
          />
        ) : (
          <Words ink="secondary" centred>
            Fit the card inside the frame. The photo is read on this device, then deleted.
          </Words>
        )}
        <Viewfinder camera={camera} subject="card" lens={lens} />
      </Page>
    </EntryScreen>
  );
}
