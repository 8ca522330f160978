import { View } from 'react-native';

import { createThemedStyles } from '../../styles/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The top of a sheet that has no `title`: a large icon tile, a heading and a paragraph. */
export function SheetIntro({ icon, title, message }) {
  const styles = useStyles();
  return (
    <View style={styles.intro}>
      <View style={styles.tile}>
        <Icon name={icon} size={28} color="accentText" />
      </View>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  intro: { gap: 8 },
  tile: {
    width: 56,
    height: 56,
    marginBottom: 4,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSurface,
  },
}));
