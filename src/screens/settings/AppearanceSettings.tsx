import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppController, useAppState } from '../../context/AppContext';
import { t } from '../../locales';
import { showErrorToast } from '../../utils/feedback';

const APPEARANCE_OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: t(`settings.appearances.${value}`),
}));

export function AppearanceSettings(): ReactElement {
  const controller = useAppController();
  const appearance = useAppState((state) => state.appearance);
  return (
    <Column gap="sm">
      <SectionHeader title={t('settings.appearance')} />
      <Card>
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => void controller.setAppearance(value).catch(showErrorToast)}
        />
      </Card>
    </Column>
  );
}
