import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Page } from '../Page';
import { LockListButton, LockListEditor } from '../picker/LockListEditor';
import { useLockListDraft } from '../picker/useLockListDraft';

export function AppsStep({ toolbar, onNext }) {
  const { t } = useTranslation();
  const draft = useLockListDraft();
  const footer = (
    <>
      <LockListButton draft={draft} onSaved={onNext} />
      {draft.isEmpty && <Button label={t('onboarding.skip')} variant="plain" onPress={onNext} />}
    </>
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <LockListEditor draft={draft} />
    </Page>
  );
}
