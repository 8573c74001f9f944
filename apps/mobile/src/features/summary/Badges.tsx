import type { Achievement, AchievementCode } from '@gym/core/contracts/workouts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors, type IconName } from '../../theme';
import { IconTile, Row, Section } from '../../ui';

const ICONS: Record<AchievementCode, IconName> = {
  first_class: 'footsteps',
  classes_10: 'ribbon',
  classes_50: 'medal',
  classes_100: 'star',
  classes_250: 'diamond',
  three_in_a_week: 'calendar',
  four_weeks_running: 'repeat',
  all_rounder: 'shapes',
  early_bird: 'sunny',
  podium: 'podium',
  points_1000: 'rocket',
  active_minutes_1000: 'pulse',
  goal_met: 'flag',
  goal_three_months: 'flame',
};

export function Badges({ achievements }: { achievements: Achievement[] }): ReactElement | null {
  const { t } = useTranslation();
  if (achievements.length === 0) return null;
  return (
    <Section label={t('summary.badges.title')}>
      {achievements.map(({ code }) => (
        <Row
          key={code}
          left={<IconTile icon={ICONS[code]} color={colors.best} />}
          title={t(`summary.badges.${code}.name`)}
          detail={t(`summary.badges.${code}.detail`)}
        />
      ))}
    </Section>
  );
}
