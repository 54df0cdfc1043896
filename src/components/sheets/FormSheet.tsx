import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { FormActions } from '../../hooks/useRecordForm';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';
import { SheetFrame } from './SheetFrame';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  formActions: FormActions;
  /** Icon buttons in the title row. */
  actions?: ReactNode;
  saveLabel?: string;
}

/**
 * The content of a form route. The buttons stay above the keyboard, and the focused field scrolls clear
 * of both. Closing the sheet keeps the draft; only Cancel discards it.
 */
export function FormSheet({
  title,
  formActions,
  actions,
  saveLabel = t('common.save'),
  children,
}: FormSheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const [footerHeight, setFooterHeight] = useState(0);
  const { save, cancel, isSaving, isBusy, isHidden } = formActions;
  if (isHidden) return null;

  return (
    <SheetFrame title={title} actions={actions} onClose={closeScreen} isFullHeight>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        // The number pads of iOS have no key that closes them.
        keyboardDismissMode="interactive"
        pointerEvents={isBusy ? 'none' : 'auto'}
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <Button
            label={t('common.cancel')}
            variant="secondary"
            disabled={isBusy}
            onPress={cancel}
            style={styles.button}
          />
          <Button
            label={saveLabel}
            disabled={isBusy}
            isLoading={isSaving}
            onPress={save}
            style={styles.button}
          />
        </View>
      </KeyboardStickyView>
    </SheetFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.card,
  },
  button: { flex: 1 },
}));
