/** The desk's scanner: a code, a verdict, one tap, and the next rider. */

import { useCamera, usePlaces, useScanner } from '../../hooks';
import { EventScreen } from '../shell/EventScreen';
import { Page, Words } from '../ui';
import { NoCamera } from './NoCamera';
import { RiderPicker } from './RiderPicker';
import { ScanSheet } from './ScanSheet';
import { Viewfinder } from './Viewfinder';

export function Scanner() {
  const camera = useCamera();
  const { scan, read, pick, next } = useScanner();
  return (
    <EventScreen title="Scan" parent={usePlaces().entries}>
      <Page>
        {camera.problem ? (
          <>
            <NoCamera problem={camera.problem} />
            <RiderPicker onPick={pick} />
          </>
        ) : (
          <>
            <Words ink="secondary" centred>
              Hold up an entry code or the QR code on a membership card.
            </Words>
            <Viewfinder camera={camera} subject="qr" onScan={scan ? undefined : read} />
          </>
        )}
      </Page>
      {scan && <ScanSheet scan={scan} onCardClaimed={pick} onClose={next} />}
    </EventScreen>
  );
}
