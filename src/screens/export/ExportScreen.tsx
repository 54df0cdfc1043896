import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useDevice, useSession } from '../../context/AppContext';
import { buildCsvExport, buildJsonExport } from '../../domain/export';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRequireUnlock } from '../../hooks/useRequireUnlock';
import { useLedger, useProfile, useToday, useUserState } from '../../hooks/useUserState';
import { t } from '../../locales';

const FORMATS = {
  csv: { icon: 'grid-outline', mimeType: 'text/csv', buildText: buildCsvExport },
  json: { icon: 'archive-outline', mimeType: 'application/json', buildText: buildJsonExport },
} as const;

export function ExportScreen(): ReactElement {
  const hasPin = useProfile().pinHash !== null;
  return (
    <ScrollScreen title={t('exporting.title')}>
      {hasPin && <PrivateDataNotice />}
      <FormatCard format="csv" />
      <FormatCard format="json" />
      <Text variant="caption" color="textSecondary" align="center">
        {t('exporting.intro')}
      </Text>
    </ScrollScreen>
  );
}

function PrivateDataNotice(): ReactElement {
  const isUnlocked = useUserState((state) => state.isUnlocked);
  const unlock = useAsyncAction(useRequireUnlock());
  return (
    <ListGroup>
      {isUnlocked ? (
        <ListRow
          icon="lock-open"
          iconColor="warning"
          title={t('exporting.privateIncluded')}
          subtitle={t('exporting.privateIncludedHint')}
        />
      ) : (
        <ListRow
          icon="lock-closed"
          title={t('exporting.privateExcluded')}
          subtitle={t('exporting.privateExcludedHint')}
          onPress={unlock.run}
        />
      )}
    </ListGroup>
  );
}

function FormatCard({ format }: { format: keyof typeof FORMATS }): ReactElement {
  const { privateSpace } = useSession();
  const { fileSharing } = useDevice();
  const ledger = useLedger();
  const today = useToday();
  const { icon, mimeType, buildText } = FORMATS[format];
  const share = useAsyncAction(() =>
    privateSpace.runWithoutLocking(() =>
      fileSharing.share({
        name: `two-shores-${today}.${format}`,
        mimeType,
        text: buildText(ledger, today),
      }),
    ),
  );
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc icon={icon} />
        <Column fill gap="xxs">
          <Text role="heading" variant="heading">
            {t(`exporting.${format}Title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`exporting.${format}Message`)}
          </Text>
        </Column>
      </Row>
      <Button
        label={t(`exporting.${format}Action`)}
        icon="share-outline"
        variant={format === 'csv' ? 'primary' : 'outline'}
        isLoading={share.isRunning}
        onPress={share.run}
      />
    </Card>
  );
}
