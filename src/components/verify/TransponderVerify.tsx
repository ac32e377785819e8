/** Compares the transponder on the bike with the entry and with what the timing loop has seen. */

import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { Listing } from '../../../domain/entryList';
import { transponderReasons } from '../../../domain/verdictReasons';
import { useRaceDay, useTransponderCheck } from '../../hooks';
import { TRANSPONDER } from '../entries/statuses';
import { EntryScreen } from '../racer/EntryScreen';
import { Button, Field, Page, Row, Verdict } from '../ui';
import { BarcodeReader } from './BarcodeReader';

export function TransponderVerify({ entry, racer }: Listing) {
  const { day } = useRaceDay();
  const { typed, error, canAssign, change, verify, assign } = useTransponderCheck(racer, entry);
  const [scanning, setScanning] = useState(false);

  function check(text?: string) {
    setScanning(false);
    Keyboard.dismiss();
    verify(text);
  }

  return (
    <EntryScreen title="Transponder Verify" entry={entry} racer={racer}>
      <Page>
        {scanning ? (
          <BarcodeReader onScan={check} />
        ) : (
          <Verdict
            {...TRANSPONDER[entry.transponderStatus]}
            reasons={transponderReasons(day, racer)}
          />
        )}
        <Field
          code
          label="Transponder ID on the bike"
          inputMode="numeric"
          autoComplete="off"
          enterKeyHint="done"
          value={typed}
          error={error}
          onChangeText={change}
          onSubmitEditing={() => check()}
        />
        <Row wrap>
          <Button
            large
            grow
            look="outlined"
            icon="barcode-outline"
            title={scanning ? 'Stop scanning' : 'Scan barcode'}
            onPress={() => setScanning(!scanning)}
          />
          <Button large grow title="Verify" onPress={check} />
        </Row>
        {canAssign && (
          <Button
            large
            look="outlined"
            icon="link-outline"
            title="Assign this transponder"
            onPress={assign}
          />
        )}
      </Page>
    </EntryScreen>
  );
}
