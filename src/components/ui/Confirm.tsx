/** The content of a sheet that asks before doing something. */

import { Button } from './Button';
import { Row } from './Row';
import { Words } from './Words';

interface ConfirmProps {
  body: string;
  action: string;
  onConfirm: () => void;
  onCancel: () => void;
  cancel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string;
}

export const DISCARD_TYPING = {
  destructive: true,
  body: 'What you typed here is not saved, and will be lost.',
  cancel: 'Keep editing',
  action: 'Discard and leave',
};

export function Confirm({
  body,
  action,
  onConfirm,
  onCancel,
  cancel = 'Cancel',
  destructive,
  busy,
  error,
}: ConfirmProps) {
  return (
    <>
      <Words ink="secondary">{body}</Words>
      {error ? (
        <Words role="alert" weight="500" ink="red">
          {error}
        </Words>
      ) : null}
      <Row wrap>
        <Button grow title={cancel} look="outlined" onPress={onCancel} />
        <Button
          grow
          title={action}
          look={destructive ? 'destructive' : 'filled'}
          busy={busy}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
}
