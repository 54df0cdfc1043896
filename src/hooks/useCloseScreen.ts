import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

/** Returns a function that removes this screen, also if it is not on top. A repeat does nothing. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    if (state?.routes.some((route) => route.key === key)) {
      navigation.dispatch({ ...CommonActions.goBack(), source: key, target: state.key });
    }
  }, [navigation, key]);
}

/** Closes a screen whose record was deleted, or hidden by locking the private space. */
export function useCloseWhen(shouldClose: boolean): void {
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose, closeScreen]);
}
