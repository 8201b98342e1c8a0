import { DOMAIN_LIMIT_MESSAGE, formatSelection, hasSelectedApps } from '@doughkeep/core/locks';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FooterCaption } from '@/components/FooterCaption';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/ToastHost';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useIsLocked } from '@/hooks/useLock';
import { useSelectionDraft } from '@/hooks/useSelectionDraft';
import { REMOVAL_REFUSED_MESSAGE } from './CheckRow';
import { InstalledAppList } from './InstalledAppList';
import { PickedApps } from './PickedApps';
import { WebsiteList } from './WebsiteList';

const TABS = [
  { value: 'apps', label: 'Apps' },
  { value: 'websites', label: 'Websites' },
];

const APP_CHOICES = { appList: InstalledAppList, systemPicker: PickedApps };

const REFUSAL_MESSAGES = {
  empty: 'Choose at least one app or website.',
  too_many_domains: DOMAIN_LIMIT_MESSAGE,
  weaker: REMOVAL_REFUSED_MESSAGE,
};

/** Edits the apps and websites that blocks and gym mode share. The route parameter `tab` opens one of TABS. */
export function LockSelectionScreen({ navigation, route }) {
  const { selectionStyle } = useServices().appBlocker;
  const isLocked = useIsLocked();
  const saveLockSelection = useAppStore((state) => state.saveLockSelection);
  const draft = useSelectionDraft();
  const [tab, setTab] = useState(route.params?.tab ?? 'apps');
  const { discardSheet, allowLeaving } = useDiscardGuard(draft.hasUnsavedChanges, {
    title: 'Leave without saving?',
    message: 'Your list goes back to how it was.',
  });

  function handleSave() {
    const result = saveLockSelection(draft.selection);
    if (result === 'saved') {
      allowLeaving();
      navigation.goBack();
    } else {
      showToast(REFUSAL_MESSAGES[result]);
    }
  }

  const TabContent = tab === 'apps' ? APP_CHOICES[selectionStyle] : WebsiteList;
  const hasApps = hasSelectedApps(draft.selection);
  const footer = (
    <>
      <FooterCaption aria-live="polite">
        {formatSelection(draft.selection) || 'Nothing'} selected
      </FooterCaption>
      <Button
        label={hasApps ? 'Save list' : 'Save without apps'}
        variant={hasApps ? 'primary' : 'outline'}
        onPress={handleSave}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="What to block" onBack={navigation.goBack} />}
      footer={footer}
      isScrollable={false}
    >
      <Column gap={8} style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        {isLocked && <FooterCaption>What you add stays until the lock ends.</FooterCaption>}
      </Column>
      <TabContent draft={draft} />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.page, paddingBottom: 8 },
});
