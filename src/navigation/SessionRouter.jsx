import { useEffect, useState } from 'react';
import { ErrorScreen } from '../components/ErrorScreen';
import { SessionContext, useSessionManager, useSessionState } from '../hooks/useSession';
import { LoadingScreen } from '../screens/Auth/LoadingScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { RootNavigator } from './RootNavigator';

/** Starts the session manager, and shows the screens of its current status. */
export function SessionRouter() {
  const sessionManager = useSessionManager();
  const { status, session } = useSessionState();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => sessionManager.start(), [sessionManager, retryCount]);

  if (status === 'loading') return <LoadingScreen />;
  if (status === 'failed') return <ErrorScreen onRetry={() => setRetryCount(retryCount + 1)} />;
  if (status === 'signedOut') return <SignInScreen />;
  return (
    <SessionContext key={session.user.uid} value={session}>
      <RootNavigator />
    </SessionContext>
  );
}
