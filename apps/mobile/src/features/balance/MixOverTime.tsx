import { CLASS_TYPES } from '@gym/core/contracts/common';
import type { Balance } from '@gym/core/contracts/progress';
import { sumOf } from '@gym/core/rules/tallies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { classTypeName, dotted, formatNumber } from '../../i18n/format';
import { CLASS_LOOK } from '../../theme';
import { Card, Text } from '../../ui';
import { roundTop, Scale } from '../charts/Axes';
import { Bars } from '../charts/Bars';
import { ChartFrame } from '../charts/ChartFrame';
import { Dot, Legend, LegendEntry } from '../charts/Legend';
import { periodName, Timeline } from '../charts/Timeline';
import { useChosen } from '../charts/useChosen';
import { rangeName } from '../trends/wording';

const CHART_HEIGHT = 88;
const PALETTE = CLASS_TYPES.map((type) => CLASS_LOOK[type].color);

export function MixOverTime({ balance, today }: { balance: Balance; today: string }): ReactElement {
  const { t } = useTranslation();
  const [bucket, scrub] = useChosen(balance.mix, balance.range);
  const { types } = bucket ?? balance;
  const when = bucket ? periodName(bucket, balance.grain, today) : rangeName(balance, today);
  const minutes = formatNumber(sumOf(types, (share) => share.minutes));
  const heading = dotted(when, t('history.balance.minutesAttended', { minutes }));
  const entries = types.map((share) => ({
    color: CLASS_LOOK[share.type].color,
    label: `${classTypeName(share.type)} ${formatNumber(share.minutes)}`,
  }));
  const columns = balance.mix.map((part) => part.types.map((share) => share.minutes));
  const top = roundTop(Math.max(...columns.map((column) => sumOf(column, (each) => each))));

  return (
    <Card>
      <Text variant="strong">{heading}</Text>
      <Legend>
        {entries.map(({ color, label }) => (
          <LegendEntry key={color} mark={<Dot color={color} size={8} />} label={label} />
        ))}
      </Legend>
      <Scale height={CHART_HEIGHT} top={top}>
        <ChartFrame
          height={CHART_HEIGHT}
          summary={t('history.balance.mixSummary')}
          scrub={{ ...scrub, spokenValue: dotted(heading, ...entries.map(({ label }) => label)) }}
        >
          {(width) => (
            <Bars
              key={balance.range}
              stacked
              width={width}
              height={CHART_HEIGHT}
              columns={columns}
              palette={PALETTE}
              top={top}
              chosen={scrub.chosen}
            />
          )}
        </ChartFrame>
        <Timeline periods={balance.mix} grain={balance.grain} chosen={scrub.chosen} />
      </Scale>
    </Card>
  );
}
