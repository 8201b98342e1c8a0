import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import robot from '@iconify-icons/fluent-emoji-flat/robot';
import shield from '@iconify-icons/fluent-emoji-flat/shield';
import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { useAppStore } from '@/context/StoreContext';

/** Asks before queued images go to another company. Show it while the queue's wait reason is "provider". */
export function ProviderConsent({ onDecline }) {
  const providerName = useAppStore((state) => state.reader?.provider_name);
  const acceptProvider = useAppStore((state) => state.acceptProvider);

  return (
    <StateMessage
      source={shield}
      leftSource={framedPicture}
      rightSource={robot}
      background="tintPurple"
      title={`Share with ${providerName}?`}
      message={`${providerName}’s AI helps us read pictures. It would see the ones you picked, with any name or address they show. Nothing has been sent yet.`}
    >
      <Button label="Allow and read" onPress={() => acceptProvider(providerName)} />
      <Button label="Don’t send" variant="text" onPress={onDecline} />
    </StateMessage>
  );
}
