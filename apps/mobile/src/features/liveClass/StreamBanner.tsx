import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassStream } from '../../live/classStream';
import { colors } from '../../theme';
import { Banner } from '../../ui';
import { useStore } from '../../utils/store';

export function StreamBanner({ stream }: { stream: ClassStream }): ReactElement | null {
  const { t } = useTranslation();
  const status = useStore(stream.status);
  if (status === 'connecting' || status === 'open') return null;
  if (status === 'reconnecting') {
    return <Banner icon="cloud-offline" color={colors.best} message={t('common.reconnecting')} />;
  }
  return <Banner icon="alert-circle" color={colors.danger} message={t('liveClass.unavailable')} />;
}
