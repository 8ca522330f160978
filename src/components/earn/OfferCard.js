import { useWindowDimensions, View } from 'react-native';

import { layout } from '../../styles/theme';
import { createThemedStyles } from '../../styles/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';

const MIN_BUTTON_WIDTH = 120;

/** Offers a change that needs a tap. `accept` and the optional `decline` are `{ label, onPress }`. */
export function OfferCard({ title, message, accept, decline, isBusy }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const buttonStyle = [styles.button, { minWidth: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.card}>
      <Text variant="label" role="heading">
        {title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {message}
      </Text>
      <View style={styles.buttons}>
        <Button {...accept} isBusy={isBusy} style={buttonStyle} />
        {decline && <Button {...decline} variant="plain" style={buttonStyle} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 4,
    padding: layout.cardPadding,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.accentSurface,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 8 },
  button: { flexGrow: 1, flexShrink: 1, minHeight: layout.touchTarget },
}));
