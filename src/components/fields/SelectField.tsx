import type { ReactElement } from 'react';

import { t } from '../../locales';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface SelectFieldProps extends FieldProps {
  /** Undefined shows the placeholder. */
  valueText: string | undefined;
  placeholder?: string;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that opens a picker. Its accessible name is "label: value". */
export function SelectField({
  valueText,
  placeholder = t('common.choose'),
  onPress,
  disabled,
  hint,
  ...boxProps
}: SelectFieldProps): ReactElement {
  const text = valueText ?? placeholder;
  // A single word would otherwise break in the middle.
  const lineCount = text.includes(' ') ? 2 : 1;
  return (
    <FieldFrame error={boxProps.error} hint={hint}>
      <Touchable aria-label={`${boxProps.label}: ${text}`} onPress={onPress} disabled={disabled}>
        <FieldBox {...boxProps}>
          <Text
            variant="label"
            color={valueText === undefined ? 'textSecondary' : 'text'}
            numberOfLines={lineCount}
          >
            {text}
          </Text>
        </FieldBox>
      </Touchable>
    </FieldFrame>
  );
}
