import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../src/components/Button';
import { useAsyncAction } from '../src/hooks/useAsyncAction';
import type { Credentials } from '../src/services/auth';
import type { AppController } from '../src/store/appController';

const TEST_LOGINS = [
  { label: 'Demo', email: 'demo@example.com' },
  { label: 'Family', email: 'family@example.com' },
  { label: 'Empty', email: 'new@example.com' },
];

/** Buttons over the sign-in screen that skip the e-mailed code. */
export function TestLogins({ controller }: { controller: AppController }): ReactElement | null {
  const isSignedOut = useStore(
    controller.store,
    (state) => state.status === 'ready' && !state.session,
  );
  const signIn = useAsyncAction(async (email: string) => {
    const { deviceName, appName } = controller.device;
    const { data } = await controller.publicApi.post<Credentials>('/dev/login', {
      email,
      deviceName,
      appName,
    });
    await controller.signIn({ uid: data.uid, token: data.token, email });
  });
  if (!isSignedOut) return null;
  return (
    <View testID="test-logins" style={styles.bar}>
      {TEST_LOGINS.map(({ label, email }) => (
        <Button key={email} label={label} isCompact onPress={() => signIn.run(email)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    // A browser has no initial metrics, so it gets the height of a phone's status bar.
    top: (initialWindowMetrics?.insets.top ?? 44) + 8,
    right: 8,
    flexDirection: 'row',
    gap: 8,
  },
});
