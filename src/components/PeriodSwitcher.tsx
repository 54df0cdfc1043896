import type { ReactElement } from 'react';

import { addMonthsToMonth, getMonth, MAX_DATE, MIN_DATE } from '../domain/dates';
import { t } from '../locales';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { formatMonth } from '../utils/format';

interface PeriodSwitcherProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep: (step: -1 | 1) => void;
}

export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  hasPrevious,
  hasNext,
  onStep,
}: PeriodSwitcherProps): ReactElement {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={previousLabel}
        color="accent"
        fill={null}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Column fill>
        <Text variant="heading" align="center" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </Column>
      <IconButton
        icon="chevron-forward"
        label={nextLabel}
        color="accent"
        fill={null}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

export function MonthSwitcher({
  month,
  onChange,
}: {
  month: string;
  onChange: (month: string) => void;
}): ReactElement {
  return (
    <PeriodSwitcher
      title={formatMonth(month)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      hasPrevious={month > getMonth(MIN_DATE)}
      hasNext={month < getMonth(MAX_DATE)}
      onStep={(step) => onChange(addMonthsToMonth(month, step))}
    />
  );
}
