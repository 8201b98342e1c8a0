import { ListIcon, ListItem, ListSection } from '@/components/ListSection';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SwitchRow } from '@/components/SwitchRow';
import { useAppStore } from '@/context/StoreContext';
import { AccountSettings } from './AccountSettings';
import { CurrencySetting } from './CurrencySetting';
import { DataSettings } from './DataSettings';
import { PlusSettings } from './PlusSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen({ navigation }) {
  const isAiAllowed = useAppStore((state) => state.profile.ai_allowed);
  const updateProfile = useAppStore((state) => state.updateProfile);

  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <PlusSettings />
      <ReminderSettings />
      <ListSection title="Preferences">
        <CurrencySetting />
        <SwitchRow
          leading={<ListIcon name="sparkles-outline" background="tintPurple" />}
          title="Allow AI"
          subtitle="Sends the pictures you pick to our server to be read"
          value={isAiAllowed}
          onChange={(isAllowed) => updateProfile({ ai_allowed: isAllowed })}
        />
      </ListSection>
      <AccountSettings />
      <DataSettings />
      <ListSection title="About">
        <ListItem
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListItem icon="document-text-outline" title="Terms" onPress={() => navigation.navigate('Terms')} />
        <ListItem icon="heart-outline" title="Credits" onPress={() => navigation.navigate('Credits')} />
      </ListSection>
    </Screen>
  );
}
