import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { describeBreathworkSummary, getSourceName } from '../../locales/describeSource';
import { brandColors } from '../../styles/theme';
import { Button } from '../Button';
import { GradientCard } from '../GradientCard';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function BreathworkCard({ source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const snapshot = useSnapshot();
  return (
    <GradientCard style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('SourceDetail', { sourceId: source.id })}
        style={styles.header}
      >
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="heading" color={brandColors.onGradient}>
              {getSourceName(source.id)}
            </Text>
            <Icon name="chevron-forward" size={18} color={brandColors.onGradientMuted} />
          </View>
          <Text variant="secondary" color={brandColors.onGradientMuted}>
            {describeBreathworkSummary(source, snapshot)}
          </Text>
        </View>
        <Icon name="leaf" size={30} color={brandColors.mint} />
      </Touchable>
      <Button
        variant="mint"
        label={t('earn.breathwork.start')}
        onPress={() => navigation.navigate('Breathwork')}
      />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
