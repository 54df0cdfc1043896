import type { ReactElement } from 'react';

import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { fonts, radius, sizes } from '../../theme/tokens';
import { formatAmount } from '../../utils/format';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  currency: string;
  /** Adds a sign toggle, because the decimal keypad has no minus key. */
  sign?: { value: boolean; onChange: (isNegative: boolean) => void };
}

/** The text is never reformatted while typing. createAmountSchema reads it. */
export function AmountField({ currency, sign, ...props }: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const trailing = (
    <Row>
      <Text color="textSecondary">{currency}</Text>
      {sign && (
        <Touchable
          role="checkbox"
          aria-label={t('common.negativeAmount')}
          aria-checked={sign.value}
          onPress={() => sign.onChange(!sign.value)}
          style={styles.signToggle}
        >
          <Icon icon={sign.value ? 'remove' : 'add'} color={sign.value ? 'danger' : 'success'} />
        </Touchable>
      )}
    </Row>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={formatAmount(0)}
      trailing={trailing}
      style={[styles.input, sign?.value && styles.negative]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { paddingVertical: 0, fontFamily: fonts.figure, fontSize: 19, fontWeight: 'normal' },
  negative: { color: colors.danger },
  signToggle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginRight: -6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
