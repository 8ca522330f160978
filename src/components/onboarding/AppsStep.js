import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../context/ServiceContext';
import { useErrorReporter } from '../../context/useErrorReporter';
import { useServiceQuery } from '../../context/useServiceQuery';
import {
  loadDraftToken,
  removeDraftToken,
  saveDraftToken,
} from '../../services/unlock/blockSetService';
import { Button } from '../Button';
import { Page } from '../Page';
import { BlockSetEditor, BlockSetFooter } from '../picker/BlockSetEditor';
import { useBlockSetDraft } from '../picker/useBlockSetDraft';

export function AppsStep({ toolbar, onNext }) {
  const { t } = useTranslation();
  const context = useServiceContext();
  const reportError = useErrorReporter('onboarding');
  const draftTokenQuery = useServiceQuery(['draftToken'], loadDraftToken, { gcTime: 0 });
  const draft = useBlockSetDraft({
    initialToken: draftTokenQuery.data,
    onPicked: (token) => saveDraftToken(context, token).catch(reportError),
    onSaved() {
      removeDraftToken(context).catch(reportError);
      onNext();
    },
  });
  if (draftTokenQuery.isPending) return <Page toolbar={toolbar} />;

  const footer = (
    <>
      <BlockSetFooter draft={draft} />
      {draft.isEmpty && <Button label={t('onboarding.skip')} variant="plain" onPress={onNext} />}
    </>
  );
  return (
    <Page toolbar={toolbar} footer={footer}>
      <BlockSetEditor draft={draft} />
    </Page>
  );
}
