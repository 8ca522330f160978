import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '../Button';
import { Page } from '../Page';
import { PageTitle } from '../PageTitle';
import { SceneIllustration } from './SceneIllustration';

// On a shorter screen the illustration would push the explanation out of view.
const MIN_ILLUSTRATED_HEIGHT = 660;

/**
 * The layout of a step that explains a permission. Without `request` it only offers Continue.
 * `instruction` stays above the button, where a small screen cannot hide it.
 */
export function PermissionStep({ name, toolbar, request, instruction, onNext, children }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const footer = request ? (
    <>
      {instruction}
      <Button {...request} />
      <Button label={t('onboarding.skip')} variant="plain" onPress={onNext} />
    </>
  ) : (
    <Button label={t('common.continue')} onPress={onNext} />
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <SceneIllustration name={name} />}
      <PageTitle
        title={t(`onboarding.${name}.title`)}
        description={t(`onboarding.${name}.description`)}
      />
      {children}
    </Page>
  );
}
