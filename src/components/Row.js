import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '../styles/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TEXT_WIDTH = 100;

/**
 * A row of a `ListCard`. `trailing` sits opposite the title and wraps below it at large text sizes;
 * `children` go under the title. With `onPress` the row is a button.
 */
export function Row({
  icon,
  tone,
  title,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const { fontScale } = useWindowDimensions();
  return (
    <Container style={styles.row} {...(onPress && { onPress })} {...props}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.body}>
        <View style={styles.headline}>
          <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
            <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color={subtitleColor}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {trailing}
        </View>
        {children}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 12,
  },
  body: { flex: 1, gap: 6 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  texts: { flexGrow: 1, flexShrink: 1 },
});
