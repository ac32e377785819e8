/** Sign in. */

import { StyleSheet } from 'react-native';
import { SettingsMenu } from '../src/components/account/SettingsMenu';
import { SignInForm } from '../src/components/account/SignInForm';
import { Chip, Column, Notice, Page, Row, Screen, Words } from '../src/components/ui';
import { useSession, useSettings } from '../src/hooks';
import { span } from '../src/theme';

export default function SignInRoute() {
  const { expired } = useSession();
  const { pendingJoinCode } = useSettings();
  return (
    <Screen actions={<SettingsMenu />}>
      <Page>
        <Column gap="wide" style={styles.welcome}>
          <Words role="heading" aria-level={2} size="headline" weight="700">
            Race day,{' '}
            <Words size="headline" weight="700" ink="indigo">
              off the clipboard
            </Words>
          </Words>
          <Row wrap>
            <Chip icon="clipboard-outline" title="Check-in" />
            <Chip icon="flag-outline" title="Staging" />
            <Chip icon="trophy-outline" title="Scoring" />
            <Chip icon="cloud-offline-outline" title="Works offline" />
          </Row>
          {expired && (
            <Notice
              tone="amber"
              icon="time-outline"
              title="Your session has ended"
              body="Sign in again with the same address. Any changes that were waiting will then be sent."
            />
          )}
          {pendingJoinCode ? (
            <Notice tone="indigo" icon="enter-outline" title="Sign in to join the event" />
          ) : null}
          <SignInForm />
        </Column>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    width: '100%',
    maxWidth: span.twoTiles,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
