import { DELIVERY_SERVICES } from '@doughkeep/core/deliveryServices';
import { listCustomDomains } from '@doughkeep/core/locks';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useWebsiteForm } from '@/hooks/useWebsiteForm';
import { CheckRow } from './CheckRow';

function WebsiteSheet({ domains, onAdd, onClose }) {
  const { control, isDirty, submitWebsite } = useWebsiteForm({ domains, onAdd });
  return (
    <BottomSheet
      title="Add a website"
      footer={<Button label="Add to the list" onPress={submitWebsite} />}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
    >
      <AppText color="textMuted">
        Type or paste its address. The whole site is blocked, not just one page.
      </AppText>
      <TextField
        control={control}
        name="domain"
        label="Website address"
        placeholder="pizzaplace.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitWebsite}
      />
    </BottomSheet>
  );
}

/** The user's own websites, then those of each known service. `draft` is the result of useSelectionDraft. */
export function WebsiteList({ draft }) {
  const { domains } = draft.selection;
  // An unchecked website keeps its row, so that it can be checked again.
  const [customDomains, setCustomDomains] = useState(() => listCustomDomains(domains));
  const [isAdding, setIsAdding] = useState(false);

  function handleAdd(domain) {
    draft.addEntries('domains', [domain]);
    setCustomDomains(listCustomDomains([...new Set([domain, ...customDomains])]));
    setIsAdding(false);
  }

  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE} keyboardShouldPersistTaps="handled">
      <Button
        label="Add a website"
        icon="add"
        variant="outline"
        isCompact
        onPress={() => setIsAdding(true)}
      />
      {customDomains.map((domain) => (
        <CheckRow
          key={domain}
          title={domain}
          subtitle="Added by you"
          {...draft.getCheckboxProps('domains', [domain])}
        />
      ))}
      {DELIVERY_SERVICES.map((service) => (
        <CheckRow
          key={service.name}
          title={service.name}
          subtitle={service.domains.join(', ')}
          {...draft.getCheckboxProps('domains', service.domains)}
        />
      ))}
      {isAdding && <WebsiteSheet domains={domains} onAdd={handleAdd} onClose={() => setIsAdding(false)} />}
    </ScrollView>
  );
}
