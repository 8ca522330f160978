import { useState } from 'react';

import { BreathworkGuide } from '../components/breathwork/BreathworkGuide';
import {
  AbandonedResult,
  CompletedResult,
  UnsavedResult,
} from '../components/breathwork/BreathworkResult';
import { BreathworkSetup } from '../components/breathwork/BreathworkSetup';
import { showErrorToast } from '../components/toasts';
import { useServiceContext } from '../context/ServiceContext';
import { useAction } from '../context/useAction';
import { DEFAULT_BREATHWORK_LENGTH_MIN } from '../domain/sources';
import {
  abandonBreathwork,
  completeBreathwork,
  startBreathwork,
} from '../services/breathworkService';

export function BreathworkPage({ route }) {
  const context = useServiceContext();
  const { perform, isPending, error } = useAction({ isErrorInline: true });
  const [{ stage, session, credits }, setState] = useState({ stage: 'setup' });

  function start(lengthMin) {
    setState({ stage: 'guide', session: startBreathwork(context, lengthMin) });
  }

  function complete() {
    perform(
      () => completeBreathwork(context, session),
      (bookedCredits) => setState({ stage: 'completed', session, credits: bookedCredits }),
    );
  }

  function retry() {
    setState({ stage: 'retrying', session });
    complete();
  }

  function abandon() {
    setState({ stage: 'abandoned', session });
    abandonBreathwork(context, session).catch(showErrorToast);
  }

  if (stage === 'setup') {
    const lengthMin =
      session?.lengthMin ?? route.params?.lengthMin ?? DEFAULT_BREATHWORK_LENGTH_MIN;
    return <BreathworkSetup initialLengthMin={lengthMin} onStart={start} />;
  }
  if (stage === 'completed')
    return <CompletedResult lengthMin={session.lengthMin} credits={credits} />;
  if (stage === 'abandoned') {
    return <AbandonedResult onRestart={() => setState({ stage: 'setup', session })} />;
  }
  if (error || stage === 'retrying') {
    return <UnsavedResult error={error} isPending={isPending} onRetry={retry} />;
  }
  return <BreathworkGuide session={session} onComplete={complete} onLeave={abandon} />;
}
