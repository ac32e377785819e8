/** Where a join code, or the desktop's code for a promoter, is typed. */

import { JOIN_CODE_LENGTH } from '../../../domain/joinCodes';
import { useJoin } from '../../hooks';
import { Button, Field, Panel } from '../ui';

export function JoinBox() {
  const { code, changeCode, join, joining, error } = useJoin();
  return (
    <Panel>
      <Field
        code
        label="Join code"
        hint={`${JOIN_CODE_LENGTH} characters, from the promoter or the scoring computer.`}
        value={code}
        error={error}
        onChangeText={changeCode}
        onSubmitEditing={join}
        autoCapitalize="characters"
        autoComplete="off"
        enterKeyHint="go"
      />
      <Button title="Join event" icon="enter-outline" busy={joining} onPress={join} />
    </Panel>
  );
}
