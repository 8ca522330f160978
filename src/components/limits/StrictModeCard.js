import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSnapshot } from '../../context/SnapshotContext';
import { showToast } from '../../context/toasts';
import { useAction } from '../../context/useAction';
import { describeChangeWindow } from '../../locales/describeLimits';
import { formatTime } from '../../locales/format';
import { cancelChangeWindow, setStrictModeOn } from '../../services/unlock/strictModeService';
import { ListCard } from '../Card';
import { Row } from '../Row';
import { TextButton } from '../TextButton';
import { Toggle } from '../Toggle';
import { CardFooter } from './CardFooter';

export function StrictModeCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOn, undoEndAt, windowState } = useSnapshot().strictMode;
  const { runAction } = useAction();
  const disableStrictMode = () => runAction((context) => setStrictModeOn(context, false));

  return (
    <ListCard>
      <Row
        icon="shield-checkmark"
        title={t('strictMode.rowTitle')}
        subtitle={t('strictMode.rowSubtitle')}
        trailing={
          <Toggle
            label={t('strictMode.title')}
            isOn={isOn}
            onChange={isOn ? disableStrictMode : () => navigation.navigate('StrictMode')}
          />
        }
      />
      {undoEndAt !== null && (
        <CardFooter note={t('strictMode.undoUntil', { time: formatTime(undoEndAt) })}>
          <TextButton label={t('common.undo')} onPress={disableStrictMode} />
        </CardFooter>
      )}
      {isOn && undoEndAt === null && windowState === 'unrequested' && (
        <CardFooter note={t('strictMode.prompt')}>
          <TextButton
            label={t('strictMode.request')}
            onPress={() => navigation.navigate('HeldChange', { change: 'request' })}
          />
        </CardFooter>
      )}
      {windowState !== 'unrequested' && <ChangeWindowRow />}
    </ListCard>
  );
}

function ChangeWindowRow() {
  const { t } = useTranslation();
  const { strictMode, unlockPolicy } = useSnapshot();
  const { runAction } = useAction();
  const { windowState, changeWindow } = strictMode;
  const { action, result, ...rowProps } =
    windowState === 'open'
      ? {
          icon: 'sunny',
          title: t('strictMode.openTitle', { time: formatTime(changeWindow.endAt) }),
          subtitle: t('strictMode.openSubtitle'),
          action: t('strictMode.closeWindow'),
          result: t('strictMode.windowClosed'),
        }
      : {
          icon: 'time',
          title: t('strictMode.waitingTitle'),
          subtitle: describeChangeWindow(changeWindow, unlockPolicy.date),
          action: t('strictMode.withdraw'),
          result: t('strictMode.withdrawn'),
        };

  return (
    <Row {...rowProps}>
      <TextButton
        label={action}
        onPress={() => runAction(cancelChangeWindow, () => showToast(result))}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginVertical: -10 },
});
