import { buildSuggestedSelection, EMPTY_SELECTION, isSelectionEmpty } from '@doughkeep/core/locks';
import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useAppStore } from '@/context/StoreContext';
import { useIsLocked } from './useLock';

/** An unsaved copy of the lock selection, which starts from the known delivery services when it is empty. */
export function useSelectionDraft() {
  const { appBlocker } = useServices();
  const savedSelection = useAppStore((state) => state.lockSelection);
  const requiredSelection = useIsLocked() ? savedSelection : EMPTY_SELECTION;
  const [changes, setChanges] = useState(null);

  const initialSelection = isSelectionEmpty(savedSelection)
    ? buildSuggestedSelection(appBlocker.selectionStyle)
    : savedSelection;
  const selection = { ...initialSelection, ...changes };

  function addEntries(field, entries) {
    setChanges({ ...changes, [field]: [...new Set([...selection[field], ...entries])] });
  }

  function removeEntries(field, entries) {
    setChanges({ ...changes, [field]: selection[field].filter((entry) => !entries.includes(entry)) });
  }

  /** Returns the props of a checkbox for `entries` of `field`, which is "package_names" or "domains". */
  function getCheckboxProps(field, entries) {
    const isChecked = entries.every((entry) => selection[field].includes(entry));
    const optionalEntries = entries.filter((entry) => !requiredSelection[field].includes(entry));
    return {
      isChecked,
      isRequired: isChecked && optionalEntries.length === 0,
      onPress: () => (isChecked ? removeEntries(field, optionalEntries) : addEntries(field, entries)),
    };
  }

  /** Returns false, and changes nothing, when `pickedApps` drops an app from a running lock. */
  function setPickedApps(pickedApps) {
    const isAccepted = appBlocker.includesSelection(
      { ...requiredSelection, picked_apps: pickedApps },
      requiredSelection,
    );
    if (isAccepted && pickedApps !== selection.picked_apps)
      setChanges({ ...changes, picked_apps: pickedApps });
    return isAccepted;
  }

  return { selection, hasUnsavedChanges: changes !== null, addEntries, getCheckboxProps, setPickedApps };
}
