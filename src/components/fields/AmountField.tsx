import type { ReactElement } from 'react';

import { t } from '../../locales';
import { createStylesHook } from '../../theme/theme';
import { fonts, radius, sizes } from '../../theme/tokens';
import { formatAmount } from '../../utils/format';
import { useFittedFontSize } from '../Amount';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TextField, type TextFieldProps } from './TextField';

const FONT_SIZE = 19;
/** The share of the window's width that the icon, the code and the sign toggle leave for the text. */
const WIDTH_RATIOS = { unsigned: 0.55, signed: 0.42 };

interface AmountFieldProps extends TextFieldProps {
  currency: string;
  /** Adds a sign toggle, because the decimal keypad has no minus key. */
  sign?: { value: boolean; onChange: (isNegative: boolean) => void };
}

/** The text is never reformatted while typing. createAmountSchema reads it. */
export function AmountField({ currency, sign, ...props }: AmountFieldProps): ReactElement {
  const styles = useStyles();
  const widthRatio = WIDTH_RATIOS[sign ? 'signed' : 'unsigned'];
  const fontSize = useFittedFontSize(props.value, FONT_SIZE, widthRatio);
  const trailing = (
    <Row>
      <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
        {currency}
      </Text>
      {sign && (
        <Touchable
          role="checkbox"
          aria-label={t('common.negativeAmount')}
          aria-checked={sign.value}
          onPress={() => sign.onChange(!sign.value)}
          style={[styles.signToggle, sign.value && styles.negativeToggle]}
        >
          <Text
            color={sign.value ? 'card' : 'text'}
            allowFontScaling={false}
            style={styles.signLabel}
          >
            {sign.value ? '−' : '+/−'}
          </Text>
        </Touchable>
      )}
    </Row>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder={formatAmount(0)}
      trailing={trailing}
      allowFontScaling={false}
      style={[styles.input, { fontSize }, sign?.value && styles.negative]}
      {...props}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { paddingVertical: 0, fontFamily: fonts.figure, fontWeight: 'normal' },
  negative: { color: colors.danger },
  signLabel: { fontFamily: fonts.figure, fontSize: 16 },
  negativeToggle: { backgroundColor: colors.danger },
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
