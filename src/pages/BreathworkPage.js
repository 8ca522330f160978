import { useState } from 'react';

import { BreathworkGuide } from '../components/breathwork/BreathworkGuide';
import {
  AbandonedResult,
  CompletedResult,
  UnsavedResult,
} from '../components/breathwork/BreathworkResult';
import { BreathworkSetup } from '../components/breathwork/BreathworkSetup';
import { useServiceContext } from '../context/ServiceContext';
import { useAction } from '../context/useAction';
import { useErrorReporter } from '../context/useErrorReporter';
import { DEFAULT_BREATHWORK_LENGTH_MIN } from '../domain/sources';
import {
  abandonBreathwork,
  completeBreathwork,
  startBreathwork,
} from '../services/earning/breathworkService';

export function BreathworkPage({ route }) {
  const context = useServiceContext();
  const { runAction, isPending, error } = useAction({ isErrorInline: true });
  const reportError = useErrorReporter('breathwork');
  const [{ stage, session, credits }, setState] = useState({ stage: 'setup' });

  function startSession(lengthMin) {
    setState({ stage: 'guide', session: startBreathwork(context, lengthMin) });
  }

  function completeSession() {
    runAction(
      () => completeBreathwork(context, session),
      (earnedCredits) => setState({ stage: 'completed', session, credits: earnedCredits }),
    );
  }

  function retryCompletion() {
    setState({ stage: 'retrying', session });
    completeSession();
  }

  function abandonSession() {
    setState({ stage: 'abandoned', session });
    abandonBreathwork(context, session).catch(reportError);
  }

  if (stage === 'setup') {
    const lengthMin =
      session?.lengthMin ?? route.params?.lengthMin ?? DEFAULT_BREATHWORK_LENGTH_MIN;
    return <BreathworkSetup initialLengthMin={lengthMin} onStart={startSession} />;
  }
  if (stage === 'completed')
    return <CompletedResult lengthMin={session.lengthMin} credits={credits} />;
  if (stage === 'abandoned') {
    return <AbandonedResult onRestart={() => setState({ stage: 'setup', session })} />;
  }
  if (error || stage === 'retrying') {
    return <UnsavedResult error={error} isPending={isPending} onRetry={retryCompletion} />;
  }
  return (
    <BreathworkGuide session={session} onComplete={completeSession} onLeave={abandonSession} />
  );
}
