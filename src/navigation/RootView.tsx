import { QueryClient, QueryClientProvider, type QueryClientConfig } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { MainNavigator, type NavigationRef } from './MainNavigator';
import { ViewerNavigator } from './ViewerNavigator';
import { ActivityBoundary } from '../components/ActivityBoundary';
import { PreviewCover } from '../components/PreviewCover';
import { SessionContext, useAppState } from '../context/AppContext';
import { useUserState } from '../hooks/useUserState';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { FirstDownloadScreen } from '../screens/setup/FirstDownloadScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { StartFailureScreen } from '../screens/system/StartFailureScreen';
import { selectIsViewer, selectProfile } from '../store/selectors';

// The client is dropped with the session, so it needs no clean-up timers, which would outlive it.
const QUERY_CLIENT_CONFIG: QueryClientConfig = {
  defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: Infinity } },
};

interface RootViewProps {
  navigationRef: NavigationRef;
}

/** Chooses between Sign in, the first download, Setup, the viewer's screens and the app. */
export function RootView({ navigationRef }: RootViewProps): ReactElement {
  const status = useAppState((state) => state.status);
  const session = useAppState((state) => state.session);
  if (status === 'failed') return <StartFailureScreen />;
  if (!session) return <SignInScreen />;
  return (
    <SessionContext value={session}>
      <ActivityBoundary>
        <SignedInView key={session.credentials.token} navigationRef={navigationRef} />
      </ActivityBoundary>
      <PreviewCover />
    </SessionContext>
  );
}

function SignedInView({ navigationRef }: RootViewProps): ReactElement {
  // Replies that are not stored on the device, such as the device list. They end with the session.
  const [queryClient] = useState(() => new QueryClient(QUERY_CLIENT_CONFIG));
  const hasSynced = useUserState((state) => state.hasSynced);
  const hasProfile = useUserState((state) => selectProfile(state) !== null);
  const isViewer = useUserState(selectIsViewer);
  const isFamilyLoading = useUserState((state) => !state.familyLinks && !state.familyError);
  // Without a profile, the family links decide whether Setup is needed.
  if (!hasSynced || (!hasProfile && isFamilyLoading)) return <FirstDownloadScreen />;
  const viewWithoutProfile = isViewer ? <ViewerNavigator /> : <SetupScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      {hasProfile ? <MainNavigator navigationRef={navigationRef} /> : viewWithoutProfile}
    </QueryClientProvider>
  );
}
