import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../api/online';
import { useToday } from '../../data/gym';
import { useUnpairWatch, useWatches } from '../../data/watches';
import { formatDayMonth, formatTime } from '../../i18n/format';
import { Button, ConfirmDialog, EmptyState, IconTile, Row, Section, Skeleton } from '../../ui';
import { QueryView } from '../query/QueryView';

export function PairedWatches(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const today = useToday();
  const unpair = useUnpairWatch();
  const [askingId, setAskingId] = useState<string | null>(null);
  return (
    <Section label={t('watch.list')}>
      <QueryView
        query={useWatches()}
        skeleton={<Skeleton />}
        isEmpty={(watches) => watches.length === 0}
        empty={
          <EmptyState
            icon="watch-outline"
            title={t('watch.emptyTitle')}
            message={t('watch.emptyMessage')}
          />
        }
      >
        {(watches) =>
          watches.map(({ id, localDate, localTime }) => (
            <Row
              key={id}
              title={t('watch.name')}
              detail={t('watch.pairedOn', {
                date: formatDayMonth(localDate, today),
                time: formatTime(localTime),
              })}
              left={<IconTile icon="watch" />}
              right={
                <Button
                  small
                  variant="secondary"
                  label={t('watch.unpair')}
                  disabled={!online}
                  onPress={() => setAskingId(id)}
                />
              }
            />
          ))
        }
      </QueryView>
      {askingId && (
        <ConfirmDialog
          visible
          destructive
          title={t('watch.unpairTitle')}
          message={t('watch.unpairMessage')}
          confirmLabel={t('watch.unpairConfirm')}
          busy={unpair.isPending}
          onConfirm={() => unpair.mutate(askingId, { onSettled: () => setAskingId(null) })}
          onCancel={() => setAskingId(null)}
        />
      )}
    </Section>
  );
}
