import { Alert, type AlertButton } from 'react-native';

import type { Dialogs } from './types';

export const nativeDialogs: Dialogs = {
  choose: ({ title, message, cancelLabel, choices }) =>
    new Promise((resolve) => {
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
        ...choices.map(({ value, label, isDestructive }): AlertButton => ({
          text: label,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(value),
        })),
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
    }),
};
