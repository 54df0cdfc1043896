import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../locales';

export function EstimateNote(): ReactElement {
  return (
    <Row>
      <Icon icon="information-circle-outline" color="warning" size={18} />
      <Column fill>
        <Text variant="caption" color="textSecondary">
          {t('reports.estimateNote')}
        </Text>
      </Column>
    </Row>
  );
}
