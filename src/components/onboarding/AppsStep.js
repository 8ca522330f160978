import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Page } from '../Page';
import { BlockSetButton, BlockSetEditor } from '../picker/BlockSetEditor';
import { useBlockSetDraft } from '../picker/useBlockSetDraft';

export function AppsStep({ toolbar, onNext }) {
  const { t } = useTranslation();
  const draft = useBlockSetDraft();
  const footer = (
    <>
      <BlockSetButton draft={draft} onSaved={onNext} />
      {draft.isEmpty && <Button label={t('onboarding.skip')} variant="plain" onPress={onNext} />}
    </>
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <BlockSetEditor draft={draft} />
    </Page>
  );
}
