import { StyleSheet, View } from 'react-native';

import { AppIcon } from './AppIcon';

const MAX_ICON_COUNT = 3;

export function AppIconRow({ apps }) {
  return (
    <View style={styles.row}>
      {apps.slice(0, MAX_ICON_COUNT).map((app) => (
        <AppIcon key={app.packageName} app={app} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, height: 36 },
});
