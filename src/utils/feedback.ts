import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { t } from '../locales';
import { ApiError, type ApiErrorCode } from '../services/api/client';

export type ToastType = 'success' | 'error';

export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** An error whose message is already in the user's words. */
export class UserFacingError extends Error {}

export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  return error instanceof ApiError ? describeErrorCode(error.code) : t('errors.unexpected');
}

export function describeErrorCode(code: ApiErrorCode): string {
  // A newer server may send a code that this release does not know.
  return t(`errors.api.${code}`, { defaultValue: t('errors.unexpected') });
}

export function showErrorToast(error: unknown): void {
  showToast('error', describeError(error));
}

const HAPTICS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // Not every device has a haptic engine.
  HAPTICS[kind]().catch(() => undefined);
}
