import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import type { DialogOptions } from '../../device/types';
import { useOnLock } from '../../hooks/useOnLock';

interface PrivateDialog<Value extends string> {
  /** Resolves to null if the user cancels, or the private space locks. */
  choose: (options: DialogOptions<Value>) => Promise<Value | null>;
  sheet: ReactElement | null;
}

/** A dialog that names private records. It is a sheet, because locking cannot close a system alert. */
export function usePrivateDialog<Value extends string>(): PrivateDialog<Value> {
  const [dialog, setDialog] = useState<
    (DialogOptions<Value> & { resolve: (value: Value | null) => void }) | null
  >(null);
  const close = (value: Value | null): void => {
    setDialog(null);
    dialog?.resolve(value);
  };
  useOnLock(() => close(null));

  return {
    choose: (options) => new Promise((resolve) => setDialog({ ...options, resolve })),
    sheet: dialog && (
      <BottomSheet title={dialog.title} onClose={() => close(null)}>
        <ScrollView>
          <Text color="textSecondary">{dialog.message}</Text>
        </ScrollView>
        {dialog.choices.map(({ value, label, isDestructive }) => (
          <Button
            key={value}
            label={label}
            variant={isDestructive ? 'danger' : 'outline'}
            onPress={() => close(value)}
          />
        ))}
      </BottomSheet>
    ),
  };
}
