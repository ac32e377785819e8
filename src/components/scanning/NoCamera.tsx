/** Says why there is no camera, and how to get it back. */

import { openSystemSettings } from '../../services/systemSettings';
import { Button, Notice } from '../ui';

interface NoCameraProps {
  problem: 'denied' | 'unavailable';
}

const ADVICE = {
  denied: 'To scan, let Gatehand use the camera.',
  unavailable: "The camera didn't start. Another app may be using it.",
  // A browser gives the same answer for a refusal, a missing camera and plain HTTP.
  browser:
    "To scan, allow the camera in this site's settings. A browser offers it only over HTTPS.",
};

export function NoCamera({ problem }: NoCameraProps) {
  return (
    <Notice
      tone="amber"
      icon="videocam-off-outline"
      title="No camera, so type it in"
      body={ADVICE[openSystemSettings ? problem : 'browser']}
    >
      {openSystemSettings && (
        <Button title="Open settings" look="outlined" onPress={openSystemSettings} />
      )}
    </Notice>
  );
}
