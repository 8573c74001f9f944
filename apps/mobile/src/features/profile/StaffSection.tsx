import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, Row, Section } from '../../ui';

type Props = { onRunClass: () => void; onModerate: () => void };

export function StaffSection({ onRunClass, onModerate }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section label={t('profile.staff.title')}>
      <Row
        left={<IconTile icon="stopwatch" />}
        title={t('profile.staff.runClass')}
        detail={t('profile.staff.runClassDetail')}
        onPress={onRunClass}
      />
      <Row
        left={<IconTile icon="shield-checkmark" />}
        title={t('profile.staff.moderation')}
        detail={t('profile.staff.moderationDetail')}
        onPress={onModerate}
      />
    </Section>
  );
}
