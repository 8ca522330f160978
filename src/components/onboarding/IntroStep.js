import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '../Button';
import { Footnote } from '../Footnote';
import { Page } from '../Page';
import { PageTitle } from '../PageTitle';
import { SceneIllustration } from './SceneIllustration';

const SWIPE_DISTANCE = 40;

export function IntroStep({ name, toolbar, onNext, onBack }) {
  const { t } = useTranslation();
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      if (translationX < 0) onNext();
      else onBack();
    });
  const footer = (
    <>
      <Button label={t('common.continue')} onPress={onNext} />
      <Footnote style={styles.footnote}>{t('onboarding.privacy')}</Footnote>
    </>
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.panel}>
          <SceneIllustration name={name} />
          <PageTitle
            title={t(`onboarding.${name}.title`)}
            description={t(`onboarding.${name}.description`)}
          />
        </View>
      </GestureDetector>
    </Page>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 12 },
  footnote: { paddingTop: 4 },
});
