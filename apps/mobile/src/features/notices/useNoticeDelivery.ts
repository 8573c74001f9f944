import { listNotices, markNoticesShown, notice, type Notice } from '@gym/core/contracts/notices';
import { useEffect } from 'react';

import { call } from '../../api/call';
import { devices } from '../../device/devices';
import { t } from '../../i18n';
import { onMemberFrame, onStreamConnected } from '../../live/memberStream';
import { toast } from '../../ui';
import { onForeground } from '../../utils/foreground';

const TOASTED_AT_ONCE = 3;

async function show(notices: Notice[]): Promise<void> {
  const bySystem = await Promise.all(notices.map((one) => devices().push.deliver(one)));
  const lines = notices
    .filter((_, index) => !bySystem[index])
    .map(({ title, body }) => t('notices.toast', { title, body }));
  if (lines.length > 0) toast.info(lines.slice(-TOASTED_AT_ONCE).join('\n\n'));
}

function startDelivery(): () => void {
  const shown = new Set<string>();

  async function deliver(notices: Notice[]): Promise<void> {
    if (notices.length === 0) return;
    const fresh = notices.filter(({ id }) => !shown.has(id));
    for (const { id } of fresh) shown.add(id);
    await show(fresh);
    await call(markNoticesShown, { body: { ids: notices.map(({ id }) => id) } });
  }

  // The server keeps a notice until it hears that it was shown, so the next catch-up mends a failure.
  const quietly = (work: Promise<void>): void => void work.catch(() => undefined);
  const catchUp = (): void => quietly(call(listNotices).then(({ items }) => deliver(items)));
  const stops = [
    onMemberFrame('notice', notice, (one) => quietly(deliver([one]))),
    onStreamConnected(catchUp),
    onForeground(catchUp),
  ];
  catchUp();
  return () => stops.forEach((stop) => stop());
}

/** Shows notices as they arrive, and those that came while the app was closed. */
export function useNoticeDelivery(): void {
  useEffect(startDelivery, []);
}
