import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Amount } from '../../components/Amount';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { NetWorthPoint } from '../../domain/netWorth';
import { findLatestRate, findRateOn } from '../../domain/rates';
import { useProfile, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';
import { selectRateHistory } from '../../store/selectors';
import { sizes } from '../../theme/tokens';
import { formatDate, formatRate } from '../../utils/format';
import { useRateDateText } from '../reports/useRateDateText';

/** The net worth in the home currency, and the rate behind it. Renders nothing with one currency. */
export function HomeEquivalent({ point }: { point: NetWorthPoint }): ReactElement | null {
  const navigation = useNavigation();
  const { homeCurrency } = useProfile();
  const rateText = useRateText(point);
  if (!homeCurrency) return null;

  return (
    <Touchable
      accessibilityHint={t('home.opensRate')}
      onPress={() => navigation.navigate('RateHistory')}
      style={styles.button}
    >
      {point.homeMinor !== null && (
        <Row gap="xs">
          <Text variant="label">≈</Text>
          <Amount
            amountMinor={point.homeMinor}
            currency={homeCurrency}
            color="homeCurrency"
            maxWidthRatio={0.8}
            testID="net-worth-home"
          />
        </Row>
      )}
      <Row gap="xxs">
        <Text variant="caption" color="textSecondary" style={styles.rate}>
          {rateText}
        </Text>
        <Icon icon="chevron-forward" color="textSecondary" size={13} />
      </Row>
    </Touchable>
  );
}

function useRateText({ date, hostMinor }: NetWorthPoint): string {
  const today = useToday();
  const history = useUserState(selectRateHistory);
  const latestDateText = useRateDateText();
  const rate = date === today ? findLatestRate(history) : findRateOn(history, date);
  // The headline already reads "rate unavailable" when it has no figure.
  if (!rate) return t(hostMinor === null ? 'home.rateMissing' : 'common.rateUnavailable');
  const pastDateText = rate.isEstimate ? t('home.estimate') : formatDate(rate.rateDate, today);
  return `${formatRate(rate)} · ${date === today ? latestDateText : pastDateText}`;
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  rate: { flexShrink: 1 },
});
