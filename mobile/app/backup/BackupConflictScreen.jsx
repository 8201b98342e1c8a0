import balanceScale from '@iconify-icons/fluent-emoji-flat/balance-scale';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IllustrationDisc } from '@/components/Illustration';
import { Column, Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useAppStore } from '@/context/StoreContext';
import { useTheme } from '@/context/ThemeContext';
import { BackupDataCard, DeviceDataCard } from './DataCards';
import { RemoteBackupLoader } from './RemoteBackupLoader';
import { useRestore } from './useRestore';

const CHOICES = {
  none: { label: 'Pick one to keep', consequence: 'Nothing changes until you choose.' },
  backup: { label: 'Keep the backup', consequence: 'This replaces what’s on this phone. There’s no undo.' },
  device: { label: 'Keep this phone', consequence: 'This replaces your backup. There’s no undo.' },
};

function ConflictChoice({ remoteBackup, onKeepDevice, onBack }) {
  const { colors } = useTheme();
  const { restoreAndOpenHome } = useRestore(remoteBackup);
  const [choice, setChoice] = useState('none');

  function buildOptionProps(option) {
    const isSelected = choice === option;
    return {
      role: 'radio',
      'aria-checked': isSelected,
      background: isSelected ? 'tintGreen' : 'surface',
      style: [styles.option, { borderColor: isSelected ? colors.primary : colors.surface }],
      trailing: <Icon name={isSelected ? 'checkmark-circle' : 'ellipse-outline'} size={24} color="primary" />,
      onPress: () => setChoice(option),
    };
  }

  const footer = (
    <>
      <Button
        label={CHOICES[choice].label}
        isDisabled={choice === 'none'}
        onPress={choice === 'backup' ? restoreAndOpenHome : () => onKeepDevice(remoteBackup.revision)}
      />
      <AppText variant="caption" color="textMuted" align="center" aria-live="polite">
        {CHOICES[choice].consequence}
      </AppText>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Which one stays?" onBack={onBack} />} footer={footer}>
      <Row>
        <IllustrationDisc source={balanceScale} size={52} background="tintOrange" />
        <AppText color="textMuted">You already have a backup. We can’t merge the two.</AppText>
      </Row>
      <Column role="radiogroup">
        <BackupDataCard remoteBackup={remoteBackup} {...buildOptionProps('backup')} />
        <DeviceDataCard {...buildOptionProps('device')} />
      </Column>
    </Screen>
  );
}

export function BackupConflictScreen({ navigation }) {
  const overwriteBackup = useAppStore((state) => state.overwriteBackup);

  // The previous screen shows a failure, also another conflict.
  async function handleKeepDevice(revision) {
    const failureCode = await overwriteBackup(revision);
    if (failureCode === null) showToast('Backed up');
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <RemoteBackupLoader
      noBackupAction={<Button label="Back up this phone" onPress={() => handleKeepDevice(0)} />}
    >
      {(remoteBackup) => (
        <ConflictChoice
          remoteBackup={remoteBackup}
          onKeepDevice={handleKeepDevice}
          onBack={navigation.goBack}
        />
      )}
    </RemoteBackupLoader>
  );
}

const styles = StyleSheet.create({
  option: { padding: 12, borderWidth: 2 },
});
