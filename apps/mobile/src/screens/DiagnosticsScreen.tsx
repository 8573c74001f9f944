import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { gatherFacts, shareFacts } from '../features/diagnostics/report';
import { QueryView } from '../features/query/QueryView';
import { Button, Card, Column, Screen, Text, toast } from '../ui';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation();
  const report = useQuery({
    queryKey: ['diagnostics'],
    queryFn: gatherFacts,
    gcTime: 0,
    networkMode: 'always',
    meta: { saved: false },
  });
  const share = useMutation({
    mutationFn: shareFacts,
    onError: () => toast.error(t('diagnostics.shareFailed')),
  });
  return (
    <Screen
      title={t('diagnostics.title')}
      onRefresh={report.refetch}
      footer={
        <Button
          label={t('diagnostics.share')}
          icon="share-outline"
          disabled={!report.data}
          busy={share.isPending}
          onPress={() => share.mutate(report.data ?? [])}
        />
      }
    >
      <Text quiet>{t('diagnostics.intro')}</Text>
      <QueryView query={report}>
        {(facts) => (
          <Card>
            <Column gap="md">
              {facts.map(({ label, value }) => (
                <Column key={label} gap="none">
                  <Text variant="label">{label}</Text>
                  <Text selectable>{value}</Text>
                </Column>
              ))}
            </Column>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
