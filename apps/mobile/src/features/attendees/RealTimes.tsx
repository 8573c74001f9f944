import type { ClassSession } from '@gym/core/contracts/classes';
import { toIso } from '@gym/core/rules/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { errorMessage } from '../../api/errors';
import { useCorrectTimes } from '../../data/attendees';
import { formatTime } from '../../i18n/format';
import { ConfirmDialog, FieldError, FormField, IconTile, Row, Section, toast } from '../../ui';
import { wallClockNear } from '../schedule/classWords';
import { instantTyped, type Anchor } from './typedTime';

type Anchors = { start: Anchor; end: Anchor };

function typedNear(anchor: Anchor): z.ZodType<string, string> {
  return z
    .string()
    .transform((typed) => instantTyped(typed, anchor))
    .pipe(z.number().transform(toIso));
}

type DialogProps = Anchors & { classId: string; onClose: () => void };

function TimesDialog({ classId, start, end, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const correct = useCorrectTimes(classId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ startedAt: typedNear(start), endedAt: typedNear(end) })),
    defaultValues: { startedAt: formatTime(start.time), endedAt: formatTime(end.time) },
  });
  const saved = (): void => {
    toast.success(t('attendees.times.saved'));
    onClose();
  };
  const save = handleSubmit((times) => correct.mutate(times, { onSuccess: saved }));
  const field = {
    control,
    invalidText: t('attendees.times.invalid'),
    keyboardType: 'numbers-and-punctuation',
    autoCorrect: false,
    selectTextOnFocus: true,
  } as const;
  return (
    <ConfirmDialog
      visible
      title={t('attendees.times.title')}
      message={t('attendees.times.message')}
      confirmLabel={t('attendees.times.save')}
      busy={correct.isPending}
      onConfirm={() => void save()}
      onCancel={onClose}
    >
      <FormField {...field} name="startedAt" label={t('attendees.times.start')} />
      <FormField {...field} name="endedAt" label={t('attendees.times.end')} />
      <FieldError message={correct.error ? errorMessage(correct.error) : undefined} />
    </ConfirmDialog>
  );
}

/** When an ended class really ran, which staff can correct. */
export function RealTimes({
  session,
  editable,
}: {
  session: ClassSession;
  editable: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { id, runsFrom, endsAt, localEndTime } = session;
  const start = { at: Date.parse(runsFrom), time: wallClockNear(session, runsFrom).time };
  const end = { at: Date.parse(endsAt), time: localEndTime };
  return (
    <Section label={t('attendees.times.section')}>
      <Row
        left={<IconTile icon="time-outline" />}
        title={t('attendees.times.row', {
          start: formatTime(start.time),
          end: formatTime(end.time),
        })}
        detail={t(editable ? 'attendees.times.title' : 'attendees.times.hint')}
        onPress={editable ? () => setEditing(true) : undefined}
      />
      {editing && (
        <TimesDialog classId={id} start={start} end={end} onClose={() => setEditing(false)} />
      )}
    </Section>
  );
}
