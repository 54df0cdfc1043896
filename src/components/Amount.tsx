import type { ReactElement } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';

import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fonts, MAX_FONT_SCALE } from '../theme/tokens';
import { formatAmount } from '../utils/format';
import type { SignDisplay } from '../utils/numberFormatter';

const FONT_SIZES = { hero: 36, large: 28, medium: 20, row: 17, small: 15 };

// Widths of the figure font's widest glyphs, as fractions of the font size.
const DIGIT_WIDTH = 0.67;
const DIGIT_ONE_WIDTH = 0.42;
const SEPARATOR_WIDTH = 0.26;
const CODE_CHARACTER_WIDTH = 0.6;

/** An amount that can wrap shrinks to this fraction of its size before it does. */
const MIN_INLINE_SCALE = 0.8;

export interface AmountProps {
  amountMinor: number;
  /** Shown in smaller type after the number. */
  currency?: string;
  size?: keyof typeof FONT_SIZES;
  color?: ColorName;
  signDisplay?: SignDisplay;
  /** The share of the window's width above which the amount shrinks. */
  maxWidthRatio?: number;
  /** The share of the window's width that the amount gets on a line of its own, if it can wrap. */
  wrappedWidthRatio?: number;
  testID?: string;
}

/** A figure that shrinks to fit, and is never cut or split. */
export function Amount({
  amountMinor,
  currency,
  size = 'row',
  color = 'text',
  signDisplay,
  maxWidthRatio = 0.42,
  wrappedWidthRatio = maxWidthRatio,
  testID,
}: AmountProps): ReactElement {
  const { colors } = useTheme();
  const text = formatAmount(amountMinor, signDisplay);
  const codeScale = FONT_SIZES[size] > FONT_SIZES.medium ? 0.52 : 0.72;
  const codeWidth = currency ? (currency.length + 1) * CODE_CHARACTER_WIDTH * codeScale : 0;
  const fontSize = Math.max(
    useFittedFontSize(text, FONT_SIZES[size], maxWidthRatio, codeWidth),
    useFittedFontSize(text, FONT_SIZES[size] * MIN_INLINE_SCALE, wrappedWidthRatio, codeWidth),
  );
  return (
    <NativeText
      testID={testID}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={{ fontFamily: fonts.figure, fontSize, color: colors[color] }}
    >
      {text}
      {currency && (
        <NativeText
          style={{
            fontFamily: fonts.figureLight,
            fontSize: fontSize * codeScale,
            color: colors.textSecondary,
          }}
        >{` ${currency}`}</NativeText>
      )}
    </NativeText>
  );
}

/** Returns the font size, the user's scale included, at which `text` fits its share of the window. */
export function useFittedFontSize(
  text: string,
  fontSize: number,
  maxWidthRatio: number,
  extraWidth = 0,
): number {
  const { width, fontScale } = useWindowDimensions();
  const preferredSize = fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.min(
    preferredSize,
    (width * maxWidthRatio) / (estimateFigureWidth(text) + extraWidth),
  );
}

/** Returns the width of `text` in the figure font, in multiples of the font size. */
export function estimateFigureWidth(text: string): number {
  const separatorCount = text.match(/[.,\s]/g)?.length ?? 0;
  const oneCount = text.match(/1/g)?.length ?? 0;
  const digitCount = text.length - separatorCount - oneCount;
  return digitCount * DIGIT_WIDTH + oneCount * DIGIT_ONE_WIDTH + separatorCount * SEPARATOR_WIDTH;
}
