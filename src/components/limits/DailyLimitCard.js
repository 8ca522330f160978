import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../context/SnapshotContext';
import { useAction } from '../../context/useAction';
import { formatDuration } from '../../locales/format';
import { setDailyLimit } from '../../services/unlock/limitService';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { TextButton } from '../TextButton';
import { Toggle } from '../Toggle';
import { CardFooter } from './CardFooter';

export function DailyLimitCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile, unlockPolicy } = useSnapshot();
  const { runAction } = useAction();
  const isOn = profile.dailyLimitMin !== null;
  const openSheet = () => navigation.navigate('DailyLimit');
  const removeLimit = () => runAction((context) => setDailyLimit(context, null));

  return (
    <ListCard>
      <Row
        icon="hourglass"
        title={t('limits.daily.title')}
        subtitle={
          isOn
            ? t('limits.daily.on', { duration: formatDuration(profile.dailyLimitMin) })
            : t('limits.daily.off')
        }
        trailing={
          <Toggle
            label={t('limits.daily.title')}
            isOn={isOn}
            onChange={isOn ? removeLimit : openSheet}
          />
        }
      />
      {isOn && (
        <CardFooter
          note={t('limits.daily.unlockedToday', {
            duration: formatDuration(unlockPolicy.unlockedMinutes),
          })}
        >
          <TextButton
            label={t('limits.daily.change')}
            aria-label={t('limits.daily.changeLabel')}
            onPress={openSheet}
          />
        </CardFooter>
      )}
    </ListCard>
  );
}
