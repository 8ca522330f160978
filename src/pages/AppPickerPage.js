import { useState } from 'react';

import { FormGuard } from '../components/LeaveGuard';
import { Page } from '../components/Page';
import { BlockSetButton, BlockSetEditor } from '../components/picker/BlockSetEditor';
import { useBlockSetDraft } from '../components/picker/useBlockSetDraft';
import { Toolbar } from '../components/Toolbar';

export function AppPickerPage({ navigation }) {
  const draft = useBlockSetDraft();
  const [isSaved, setIsSaved] = useState(false);
  return (
    <Page
      toolbar={<Toolbar />}
      footer={<BlockSetButton draft={draft} onSaved={() => setIsSaved(true)} />}
    >
      <BlockSetEditor draft={draft} />
      <FormGuard
        isDirty={draft.isDirty}
        isSaved={isSaved}
        onClose={() => navigation.popTo('Main', { screen: 'Home' })}
      />
    </Page>
  );
}
