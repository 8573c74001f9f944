import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { IconTile, Row, Section } from '../../ui';
import { ExportRows } from './ExportRows';

type Props = { blockedCount: number; onOpenBlocked: () => void; onDelete: () => void };

export function PrivacySection({ blockedCount, onOpenBlocked, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('profile.privacy.title')}>
      <Row
        left={<IconTile icon="ban" color={colors.quiet} />}
        title={t('profile.privacy.blocked')}
        detail={
          blockedCount > 0
            ? t('profile.privacy.blockedCount', { count: blockedCount })
            : t('profile.privacy.nobodyBlocked')
        }
        onPress={onOpenBlocked}
      />
      <ExportRows />
      <Row
        left={<IconTile icon="trash" color={colors.danger} />}
        title={t('profile.delete.action')}
        detail={t('profile.delete.detail')}
        destructive
        onPress={onDelete}
      />
    </Section>
  );
}
