import { EMPTY_SELECTION, formatSelection } from '@doughkeep/core/locks';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import locked from '@iconify-icons/fluent-emoji-flat/locked';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import pizza from '@iconify-icons/fluent-emoji-flat/pizza';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { StateMessage } from '@/components/StateMessage';
import { showToast } from '@/components/ToastHost';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { REMOVAL_REFUSED_MESSAGE } from './CheckRow';

/** The iOS app choice, made in the system picker. `draft` is the result of useSelectionDraft. */
export function PickedApps({ draft }) {
  const { AppPicker } = useServices().appBlocker;
  const requestBlockerPermission = useAppStore((state) => state.requestBlockerPermission);
  const [isPicking, setIsPicking] = useState(false);
  const pickedApps = draft.selection.picked_apps;

  // The picker lists no apps without the permission, whose reported status can be stale.
  async function handleOpenPicker() {
    if (await requestBlockerPermission()) setIsPicking(true);
    else showToast('Allow Screen Time access to choose apps.');
  }

  function handleClosePicker(nextPickedApps) {
    setIsPicking(false);
    if (!draft.setPickedApps(nextPickedApps)) showToast(REMOVAL_REFUSED_MESSAGE);
  }

  const messageProps = pickedApps
    ? {
        source: locked,
        title: `${formatSelection({ ...EMPTY_SELECTION, picked_apps: pickedApps })} chosen`,
        message: 'Apple hides their names from us.',
      }
    : {
        source: mobilePhone,
        title: 'Pick your delivery apps',
        message: 'Search Apple’s list for each one you order from, like DoorDash or Uber Eats.',
      };

  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      <StateMessage
        leftSource={pizza}
        rightSource={hamburger}
        background={pickedApps ? 'tintGreen' : 'tintBlue'}
        {...messageProps}
      >
        <Button
          label={pickedApps ? 'Open the list' : 'Choose apps'}
          variant={pickedApps ? 'outline' : 'primary'}
          icon="apps-outline"
          onPress={handleOpenPicker}
        />
      </StateMessage>
      {isPicking && <AppPicker pickedApps={pickedApps} onClose={handleClosePicker} />}
    </ScrollView>
  );
}
