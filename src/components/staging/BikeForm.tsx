/** The two fields that a stager may change. */

import type { RacerForm } from '../../hooks';
import { KEYBOARDS } from '../racer/keyboards';
import { Button, Chip, Field, Row } from '../ui';

interface BikeFormProps {
  form: RacerForm;
  onDone: () => void;
}

const BRANDS = ['KTM', 'Honda', 'Yamaha', 'Kawasaki', 'Suzuki', 'Husqvarna', 'GasGas', 'Cobra'];

export function BikeForm({ form: { propsOf, save }, onDone }: BikeFormProps) {
  const brand = propsOf('bikeBrand');
  return (
    <>
      <Row wrap>
        {BRANDS.map((name) => (
          <Chip
            key={name}
            title={name}
            chosen={name === brand.value}
            onPress={() => brand.onChangeText(name)}
          />
        ))}
      </Row>
      <Field {...KEYBOARDS.bikeBrand} {...brand} />
      <Field {...KEYBOARDS.frameNumber} {...propsOf('frameNumber')} />
      <Button
        large
        title="Save"
        icon="checkmark"
        onPress={async () => (await save()) && onDone()}
      />
    </>
  );
}
