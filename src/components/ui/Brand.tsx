/** Gatehand's mark and name. */

import { Image, StyleSheet } from 'react-native';
import mark from '../../../assets/images/mark.png';
import { space } from '../../theme';
import { Row } from './Row';
import { Words } from './Words';

export function Brand() {
  return (
    <Row>
      <Image source={mark} aria-hidden style={styles.mark} />
      <Words role="heading" size="title" weight="600">
        Gatehand
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: space.broad, height: space.broad },
});
