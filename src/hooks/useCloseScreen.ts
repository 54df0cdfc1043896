import { CommonActions, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { Platform } from 'react-native';

/** Longer than iOS takes to dismiss a modal. */
const MODAL_DISMISSAL_MS = 500;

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

/** Closes a page whose record was deleted, or hidden by locking the private space. */
export function useCloseWhen(shouldClose: boolean): void {
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (shouldClose) closeScreen();
  }, [shouldClose, closeScreen]);
}

/**
 * Like useCloseWhen, for a form that renders nothing meanwhile. iOS cannot remove a sheet from under
 * another, nor while the picker that the form had open is being dismissed, so it waits for both.
 */
export function useCloseSheetWhen(shouldClose: boolean): void {
  const closeScreen = useCloseScreen();
  const isFocused = useIsFocused();
  useCloseWhen(shouldClose && Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios' || !shouldClose || !isFocused) return;
    const timer = setTimeout(closeScreen, MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [shouldClose, isFocused, closeScreen]);
}
