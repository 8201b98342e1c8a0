import broccoli from '@iconify-icons/fluent-emoji-flat/broccoli';
import camera from '@iconify-icons/fluent-emoji-flat/camera';
import cheeseWedge from '@iconify-icons/fluent-emoji-flat/cheese-wedge';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import warning from '@iconify-icons/fluent-emoji-flat/warning';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';

const MESSAGES = {
  undetermined: {
    rightSource: cheeseWedge,
    title: 'Show us your fridge',
    message: 'Doughkeep needs your camera to spot what you could cook tonight.',
    actionLabel: 'Continue',
  },
  denied: {
    rightSource: locked,
    title: 'The camera is off',
    message: 'Switch on Camera for Doughkeep in your phone’s settings.',
    actionLabel: 'Open settings',
  },
  failed: {
    rightSource: warning,
    title: 'The camera didn’t start',
    message: 'Another app may be using it.',
    actionLabel: 'Try again',
  },
};

/** Explains why there is no preview. `reason` is a permission status or "failed". */
export function CameraAccessMessage({ reason, onResolve, onPickPhoto }) {
  const { actionLabel, ...messageProps } = MESSAGES[reason];

  return (
    <StateMessage source={camera} leftSource={broccoli} background="tintBlue" {...messageProps}>
      <Button label={actionLabel} onPress={onResolve} />
      <Button label="Choose a photo instead" variant="text" onPress={onPickPhoto} />
    </StateMessage>
  );
}
