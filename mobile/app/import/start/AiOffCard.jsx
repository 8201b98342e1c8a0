import robot from '@iconify-icons/fluent-emoji-flat/robot';
import framedPicture from '@iconify-icons/fluent-emoji-flat/framed-picture';
import zzz from '@iconify-icons/fluent-emoji-flat/zzz';
import { useState } from 'react';
import { AiConsentFacts } from '@/components/AiConsentFacts';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { StateMessage } from '@/components/StateMessage';
import { useAppStore } from '@/context/StoreContext';

export function AiOffCard() {
  const updateProfile = useAppStore((state) => state.updateProfile);
  const [isAsking, setIsAsking] = useState(false);

  return (
    <Card background="tintPurple">
      <StateMessage
        source={robot}
        leftSource={framedPicture}
        rightSource={zzz}
        background="background"
        title="AI reading is off"
        message="Turn it on to add up screenshots, or pick another way below."
      />
      <Button label="Turn on AI reading" onPress={() => setIsAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title="Let AI read your pictures?"
          message="You can change this in Settings."
          confirmLabel="Allow AI"
          cancelLabel="Not now"
          onConfirm={() => updateProfile({ ai_allowed: true })}
          onClose={() => setIsAsking(false)}
        >
          <AiConsentFacts />
        </ConfirmSheet>
      )}
    </Card>
  );
}
