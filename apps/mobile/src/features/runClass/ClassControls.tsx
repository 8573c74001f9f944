import type { ClassSession } from '@gym/core/contracts/classes';
import type { ClockView, ControlCommand } from '@gym/core/contracts/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../api/online';
import { useClassControl } from '../../data/classControl';
import { useServerNow } from '../../data/useServerNow';
import { formatTime } from '../../i18n/format';
import type { IconName } from '../../theme';
import { Button, Inline, Text } from '../../ui';
import { clockAt } from '../liveClass/runningClock';

const TICK_MS = 250;

const ICONS = {
  start: 'play',
  pause: 'pause',
  resume: 'play',
  skip: 'play-skip-forward',
  prev: 'play-skip-back',
} satisfies Partial<Record<ControlCommand, IconName>>;

type Props = { session: ClassSession; clock: ClockView };

export function ClassControls({ session, clock }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const control = useClassControl(session.id);
  const nowMs = useServerNow(TICK_MS);
  const { round, rounds } = clockAt(session, clock, nowMs);
  const tooEarly = clock.state === 'scheduled' && nowMs < Date.parse(session.checkInOpensAt);

  function button(command: keyof typeof ICONS, allowed: boolean): ReactElement {
    // Only a move names its round: a Pause pressed as the round turns must still pause.
    const isMove = command === 'skip' || command === 'prev';
    const isSending = control.isPending && control.variables.command === command;
    return (
      <Button
        label={t(`runClass.${command}`)}
        icon={ICONS[command]}
        variant={isMove ? 'secondary' : 'primary'}
        grow={isMove}
        busy={isSending}
        disabled={!allowed || !online}
        onPress={() => control.mutate(isMove ? { command, round } : { command })}
      />
    );
  }

  const obstacle = online
    ? tooEarly && t('runClass.tooEarly', { time: formatTime(session.localTime) })
    : t('runClass.offline');
  return (
    <>
      {obstacle && (
        <Text quiet align="center">
          {obstacle}
        </Text>
      )}
      {clock.state === 'scheduled' ? (
        button('start', !tooEarly)
      ) : (
        <>
          <Inline>
            {button('prev', round > 1)}
            {button('skip', round < rounds)}
          </Inline>
          {button(clock.state === 'paused' ? 'resume' : 'pause', true)}
        </>
      )}
    </>
  );
}
