import { Fragment, type ReactElement } from 'react';

import { RuleCard } from './RuleCard';
import { Button, IconButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollScreen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getRuleStatus, listRules } from '../../domain/recurrence';
import { useLedger, useToday } from '../../hooks/useUserState';
import { t } from '../../locales';
import type { ScreenProps } from '../../navigation/types';

export function RecurringRulesScreen({ navigation }: ScreenProps<'RecurringRules'>): ReactElement {
  const today = useToday();
  const rows = listRules(useLedger(), today).map((rule) => ({
    rule,
    status: getRuleStatus(rule, today),
  }));
  const addRule = (): void => navigation.navigate('RecurringRuleForm');

  return (
    <ScrollScreen
      title={t('recurring.title')}
      actions={<IconButton icon="add" label={t('recurring.add')} onPress={addRule} />}
    >
      {rows.length === 0 && (
        <EmptyState
          icon="repeat"
          title={t('recurring.emptyTitle')}
          message={t('recurring.emptyMessage')}
        >
          <Button label={t('recurring.add')} icon="add" onPress={addRule} />
        </EmptyState>
      )}
      {rows.map(({ rule, status }, index) => (
        <Fragment key={rule.id}>
          {status !== rows[index - 1]?.status && (
            <SectionHeader title={t(`recurring.statuses.${status}`)} />
          )}
          <RuleCard
            rule={rule}
            status={status}
            onPress={() => navigation.navigate('RecurringRuleForm', { id: rule.id })}
          />
        </Fragment>
      ))}
    </ScrollScreen>
  );
}
