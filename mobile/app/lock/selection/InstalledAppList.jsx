import { foldText } from '@doughkeep/core/text';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import mobilePhone from '@iconify-icons/fluent-emoji-flat/mobile-phone';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StateMessage } from '@/components/StateMessage';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { CheckRow } from './CheckRow';
import { listAppRows } from './listAppRows';

function EmptyListMessage({ status, onRetry }) {
  if (status === 'loading') {
    return (
      <StateMessage
        source={mobilePhone}
        title="Finding your apps"
        message="The list stays on this phone."
        isLoading
      />
    );
  }
  if (status === 'failed') {
    return (
      <StateMessage
        source={mobilePhone}
        title="No app list"
        message="We couldn’t read the apps on this phone."
      >
        <Button label="Try again" variant="outline" onPress={onRetry} />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      source={magnifyingGlass}
      title="No app by that name"
      message="You can still block it under Websites."
    />
  );
}

/** The Android app choice. `draft` is the result of useSelectionDraft. */
export function InstalledAppList({ draft }) {
  const { appBlocker } = useServices();
  const savedPackageNames = useAppStore((state) => state.lockSelection.package_names);
  const { status, value: installedApps, retryLoad } = useAsyncResult(appBlocker.listInstalledApps);
  const [query, setQuery] = useState('');

  const rows = status === 'ready' ? listAppRows(installedApps, savedPackageNames) : [];
  const searchText = foldText(query.trim());

  function renderRow({ item: { title, subtitle, iconUri, packageNames } }) {
    return (
      <CheckRow
        title={title}
        subtitle={subtitle}
        iconUri={iconUri}
        {...draft.getCheckboxProps('package_names', packageNames)}
      />
    );
  }

  return (
    <FlatList
      data={rows.filter((row) => foldText(row.title).includes(searchText))}
      renderItem={renderRow}
      ListHeaderComponent={
        status === 'ready' && <SearchField label="Search your apps" value={query} onChange={setQuery} />
      }
      ListEmptyComponent={<EmptyListMessage status={status} onRetry={retryLoad} />}
      contentContainerStyle={SCREEN_CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
