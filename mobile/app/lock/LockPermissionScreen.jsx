import gear from '@iconify-icons/fluent-emoji-flat/gear';
import hamburger from '@iconify-icons/fluent-emoji-flat/hamburger';
import key from '@iconify-icons/fluent-emoji-flat/key';
import motorScooter from '@iconify-icons/fluent-emoji-flat/motor-scooter';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import unlocked from '@iconify-icons/fluent-emoji-flat/unlocked';
import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { FactList } from '@/components/FactList';
import { EqualRow } from '@/components/Layout';
import { NumberedSteps } from '@/components/NumberedSteps';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useBlockerStatus } from '@/hooks/useLock';
import { PERMISSION_TEXT } from './permissionText';

/** Explains and requests the blocking permission. Once granted, it asks for the apps if none are chosen. */
export function LockPermissionScreen({ navigation }) {
  const { appBlocker } = useServices();
  const blockerStatus = useBlockerStatus();
  const requestBlockerPermission = useAppStore((state) => state.requestBlockerPermission);
  // Android reports "denied" before any request, so only a refused request shows the denied state.
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (blockerStatus === 'needs_selection') navigation.replace('LockSelection');
    if (blockerStatus === 'ready') navigation.goBack();
  }, [blockerStatus, navigation]);

  async function handleRequest() {
    if (!(await requestBlockerPermission())) setIsDenied(true);
  }

  const text = PERMISSION_TEXT[appBlocker.selectionStyle];
  const header = <ScreenHeader title="Allow blocking" onBack={navigation.goBack} />;

  if (isDenied) {
    const footer = (
      <EqualRow gap={8}>
        <Button label="Try again" variant="outline" onPress={handleRequest} />
        <Button
          label="Settings"
          aria-label="Open settings"
          icon="open-outline"
          onPress={appBlocker.openPermissionSettings}
        />
      </EqualRow>
    );
    return (
      <Screen key="denied" header={header} footer={footer}>
        <StateMessage
          source={unlocked}
          leftSource={gear}
          rightSource={key}
          background="tintRed"
          title="Blocking is still off"
          message={text.deniedMessage}
        >
          <NumberedSteps steps={text.settingsSteps} />
        </StateMessage>
      </Screen>
    );
  }

  const footer = (
    <EqualRow gap={8}>
      {text.declineLabel && (
        <Button label={text.declineLabel} variant="outline" onPress={navigation.goBack} />
      )}
      <Button label={text.agreeLabel} onPress={handleRequest} />
    </EqualRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <StateMessage
        source={shield}
        leftSource={hamburger}
        rightSource={motorScooter}
        background="tintBlue"
        title={text.title}
        message={text.message}
      >
        <FactList facts={text.facts} />
      </StateMessage>
    </Screen>
  );
}
