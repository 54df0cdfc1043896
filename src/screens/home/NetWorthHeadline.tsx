import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Amount, estimateFigureWidth } from '../../components/Amount';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { NetWorthPoint } from '../../domain/netWorth';
import { useLedger, useProfile, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import { sizes, spacing } from '../../theme/tokens';
import { formatAmount, formatDate } from '../../utils/format';

const GUTTERS_WIDTH = 2 * spacing.lg;
const BUTTONS_WIDTH = 2 * (sizes.touchTarget + spacing.sm);
/** A figure that would shrink below this size beside the buttons goes under them. */
const MIN_INLINE_FONT_SIZE = 24;

interface NetWorthHeadlineProps extends PropsWithChildren {
  point: NetWorthPoint;
  /** Decides the layout, which must not change while a drag selects other points. */
  currentPoint: NetWorthPoint;
}

/** `children` are the two buttons in the trailing corner. */
export function NetWorthHeadline({
  point,
  currentPoint,
  children,
}: NetWorthHeadlineProps): ReactElement {
  const { hostCurrency } = useProfile();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const includesPrivate = [...useLedger().accounts.values()].some((account) => account.private);
  const inlineWidth = width - GUTTERS_WIDTH - BUTTONS_WIDTH;
  const figureWidth = estimateFigureWidth(formatAmount(currentPoint.hostMinor ?? 0));
  const isInline = figureWidth * MIN_INLINE_FONT_SIZE * fontScale < inlineWidth;

  return (
    <Column>
      <Row style={[styles.besideButtons, !isInline && styles.tallLabelRow]}>
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
          {point.date === today
            ? t('home.netWorth')
            : t('home.netWorthOn', { date: formatDate(point.date, today) })}
        </Text>
        {includesPrivate && (
          <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
            {t('home.includesPrivate')}
          </Text>
        )}
      </Row>
      <Column
        justify="center"
        style={[styles.figure, isInline && styles.besideButtons]}
        testID="net-worth"
      >
        {point.hostMinor === null ? (
          <Text variant="tabTitle" color="textSecondary">
            {t('common.rateUnavailable')}
          </Text>
        ) : (
          <Amount
            amountMinor={point.hostMinor}
            currency={hostCurrency}
            size="hero"
            maxWidthRatio={(isInline ? inlineWidth : width - GUTTERS_WIDTH) / width}
          />
        )}
      </Column>
      <Row style={styles.buttons}>{children}</Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  besideButtons: { marginRight: BUTTONS_WIDTH },
  tallLabelRow: { minHeight: sizes.touchTarget },
  buttons: { position: 'absolute', top: 0, right: 0 },
  label: { flexShrink: 1 },
  // A figure that shrinks during a drag must not move the chart under the finger.
  figure: { minHeight: 47 },
});
