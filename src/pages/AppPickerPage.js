import { useState } from 'react';

import { FormGuard } from '../components/LeaveGuard';
import { Page } from '../components/Page';
import { BlockSetEditor, BlockSetFooter } from '../components/picker/BlockSetEditor';
import { useBlockSetDraft } from '../components/picker/useBlockSetDraft';
import { Toolbar } from '../components/Toolbar';

export function AppPickerPage({ navigation }) {
  const [isSaved, setIsSaved] = useState(false);
  const draft = useBlockSetDraft({ onSaved: () => setIsSaved(true) });
  return (
    <Page toolbar={<Toolbar />} footer={<BlockSetFooter draft={draft} />}>
      <BlockSetEditor draft={draft} />
      <FormGuard
        isDirty={draft.isDirty}
        isSaved={isSaved}
        onClose={() => navigation.popTo('Main', { screen: 'Home' })}
      />
    </Page>
  );
}
