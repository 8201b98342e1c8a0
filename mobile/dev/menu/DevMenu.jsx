import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Heading } from '@/components/AppText';
import { BottomSheet } from '@/components/BottomSheet';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { SwitchRow } from '@/components/SwitchRow';
import { showToast } from '@/components/ToastHost';
import { SCENARIOS } from '../scenarios';
import { listCommandGroups } from './listCommandGroups';
import { WidgetPreview } from './WidgetPreview';

function ChipGroup({ title, labels, onSelect }) {
  return (
    <Column gap={8}>
      <Heading>{title}</Heading>
      <Row gap={8} wrap>
        {labels.map((label) => (
          <Chip key={label} role="button" label={label} onPress={() => onSelect(label)} />
        ))}
      </Row>
    </Column>
  );
}

function DevSheet({ services, store, onSelectScenario, onClose }) {
  const state = useStore(store);

  function runCommand(label, command) {
    command();
    showToast(label);
  }

  return (
    <BottomSheet title="Dev menu" onClose={onClose}>
      <AppText color="textMuted">{state.now.toLocaleString()}</AppText>
      <SwitchRow
        title="Offline"
        value={!state.isOnline}
        onChange={(isOffline) => services.network.setOnline(!isOffline)}
      />
      {listCommandGroups(services).map(({ title, commands }) => (
        <ChipGroup
          key={title}
          title={title}
          labels={Object.keys(commands)}
          onSelect={(label) => runCommand(label, commands[label])}
        />
      ))}
      <ChipGroup
        title="Replace the data with a scenario"
        labels={Object.keys(SCENARIOS)}
        onSelect={onSelectScenario}
      />
      <Heading>Widgets</Heading>
      <WidgetPreview widget={services.widget} />
    </BottomSheet>
  );
}

/** A small button at the right edge of every screen that opens the simulation controls. */
export function DevMenu(sheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <DevSheet {...sheetProps} onClose={() => setIsOpen(false)} />;
  return (
    <IconButton
      icon="construct"
      label="Dev menu"
      background="text"
      color="background"
      size={28}
      hitSlop={8}
      style={styles.button}
      onPress={() => setIsOpen(true)}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: '45%', right: 0, opacity: 0.5 },
});
