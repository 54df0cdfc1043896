import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import { useInputColors } from '../../hooks/useInputColors';
import { useOnLock } from '../../hooks/useOnLock';
import { useRecordActivity } from '../../hooks/useRecordActivity';
import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { MAX_FONT_SCALE, radius, sizes, spacing, typography } from '../../theme/tokens';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  useRecordActivity(value);
  // The query may name a private record.
  useOnLock(() => onChange(''));
  const inputColors = useInputColors();
  return (
    <Row style={styles.box}>
      <Icon icon="search" color="textSecondary" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColors}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color="textSecondary"
          fill={null}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: { paddingLeft: spacing.md, borderRadius: radius.field, backgroundColor: colors.background },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.text,
  },
}));
