import { useState } from 'react';
import { Button, Modal, StyleSheet, Switch, Text, View } from 'react-native';
import { INSTALLED_APPS, toPackageNames, toPickedApps } from './installedApps';

/** Stands in for the Screen Time picker, so it has the system's look instead of the app's. */
export function FakeAppPicker({ pickedApps, onClose }) {
  const [packageNames, setPackageNames] = useState(() => toPackageNames(pickedApps));

  function handleToggle(packageName, isPicked) {
    const otherPackageNames = packageNames.filter((name) => name !== packageName);
    setPackageNames(isPicked ? [...otherPackageNames, packageName] : otherPackageNames);
  }

  return (
    <Modal presentationStyle="pageSheet" onRequestClose={() => onClose(pickedApps)}>
      <View style={styles.row}>
        <Button title="Cancel" color="#0062CC" onPress={() => onClose(pickedApps)} />
        <Text style={styles.title}>Choose Activities</Text>
        <Button title="Done" color="#0062CC" onPress={() => onClose(toPickedApps(packageNames))} />
      </View>
      {INSTALLED_APPS.map(({ packageName, name }) => (
        <View key={packageName} style={styles.row}>
          <Text style={styles.name}>{name}</Text>
          <Switch
            accessibilityLabel={name}
            value={packageNames.includes(packageName)}
            onValueChange={(isPicked) => handleToggle(packageName, isPicked)}
          />
        </View>
      ))}
    </Modal>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 16,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: '#C6C6C8',
  },
  title: { fontSize: 17, fontWeight: '600' },
  name: { fontSize: 17 },
});
