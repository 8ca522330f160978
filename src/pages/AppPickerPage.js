import { useState } from 'react';

import { FormGuard } from '../components/LeaveGuard';
import { Page } from '../components/Page';
import { LockListButton, LockListEditor } from '../components/picker/LockListEditor';
import { useLockListDraft } from '../components/picker/useLockListDraft';
import { Toolbar } from '../components/Toolbar';

export function AppPickerPage({ navigation }) {
  const draft = useLockListDraft();
  const [isSaved, setIsSaved] = useState(false);
  return (
    <Page
      toolbar={<Toolbar />}
      footer={<LockListButton draft={draft} onSaved={() => setIsSaved(true)} />}
    >
      <LockListEditor draft={draft} />
      <FormGuard
        isDirty={draft.isDirty}
        isSaved={isSaved}
        onClose={() => navigation.popTo('Main', { screen: 'Home' })}
      />
    </Page>
  );
}
