import { EXPORT_FILE_NAME, type ExportJob } from '@gym/core/contracts/exports';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../../api/errors';
import { serverAddress } from '../../api/serverAddress';
import { useLatestExport, useRequestExport } from '../../data/account';
import { devices } from '../../device/devices';
import { colors } from '../../theme';
import { IconTile, Row, Spinner, toast } from '../../ui';
import { useDayOf } from '../profile/useDayOf';

function DownloadRow({ job }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation();
  const dayOf = useDayOf();
  const download = useMutation({
    mutationFn: () =>
      devices().sharing.shareDownload(serverAddress() + job.filePath, EXPORT_FILE_NAME),
    onError: () => toast.error(t('profile.export.downloadFailed')),
  });
  return (
    <Row
      left={<IconTile icon="download" color={colors.done} />}
      title={t('profile.export.download')}
      detail={t('profile.export.downloadDetail', {
        made: dayOf(job.requestedAt),
        until: dayOf(job.expiresAt),
      })}
      right={download.isPending && <Spinner />}
      chevron={!download.isPending}
      disabled={download.isPending}
      onPress={download.mutate}
    />
  );
}

export function ExportRows(): ReactElement {
  const { t } = useTranslation();
  const { data: job } = useLatestExport();
  const request = useRequestExport();
  const tile = <IconTile icon="document-text" color={colors.quiet} />;
  if (request.isPending || job?.status === 'queued') {
    return (
      <Row
        left={tile}
        title={t('profile.export.preparing')}
        detail={t('profile.export.preparingDetail')}
        right={<Spinner />}
      />
    );
  }
  return (
    <>
      {job?.status === 'ready' && <DownloadRow job={job} />}
      <Row
        left={tile}
        title={t(`profile.export.${job?.status === 'ready' ? 'again' : 'start'}`)}
        detail={t(`profile.export.${job?.status === 'failed' ? 'failedDetail' : 'startDetail'}`)}
        onPress={() => request.mutate(undefined, { onError: toastError })}
      />
    </>
  );
}
