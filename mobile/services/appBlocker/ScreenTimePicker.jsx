import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { DeviceActivitySelectionSheetView } from 'react-native-device-activity';

// The library debounces selection events by 100 ms, so the last one can arrive after the dismissal.
const CLOSE_DELAY_MS = 300;

function toPickedApps({ familyActivitySelection, applicationCount, categoryCount, webDomainCount }) {
  if (!familyActivitySelection) return null;
  return {
    token: familyActivitySelection,
    app_count: applicationCount,
    category_count: categoryCount,
    website_count: webDomainCount,
  };
}

/** Presents the system picker while mounted. It saves nothing, so the caller can refuse the draft. */
export function ScreenTimePicker({ pickedApps, onClose }) {
  const draftRef = useRef(pickedApps);

  function handleSelectionChange({ nativeEvent }) {
    draftRef.current = toPickedApps(nativeEvent);
  }

  function handleDismiss() {
    setTimeout(() => onClose(draftRef.current), CLOSE_DELAY_MS);
  }

  return (
    <DeviceActivitySelectionSheetView
      style={styles.anchor}
      headerText="Search for each delivery app you use"
      familyActivitySelection={pickedApps?.token}
      onSelectionChange={handleSelectionChange}
      onDismissRequest={handleDismiss}
    />
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', width: 1, height: 1 },
});
