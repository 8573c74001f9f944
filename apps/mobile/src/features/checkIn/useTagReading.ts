import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { devices } from '../../device/devices';
import type { NfcState } from '../../device/tags';
import { t } from '../../i18n';
import { onForeground } from '../../utils/foreground';

/** Long enough to lift the phone, so that one touch is not read twice. */
const LISTEN_AGAIN_MS = 2000;

type Handlers = { onTag: (tagIds: string[]) => void; onUnreadable: () => void };
export type TagReading = { nfc: NfcState; listening: boolean; listen: () => void };

/** Reads bag tags while the screen is in view: by itself where that is silent, else on `listen`. */
export function useTagReading(enabled: boolean, handlers: Handlers): TagReading {
  const isWanted = useIsFocused() && enabled;
  const [nfc, setNfc] = useState<NfcState>('ready');
  const [listening, setListening] = useState(false);
  const reads = useRef(0);
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const listen = useCallback((): void => {
    const own = (reads.current += 1);
    setListening(true);
    void devices()
      .tags.read(t('checkIn.tag.hold'))
      .then((read) => {
        if (own !== reads.current) return;
        setListening(false);
        if (read.outcome === 'read') latest.current.onTag(read.tagIds);
        else if (read.outcome === 'failed') latest.current.onUnreadable();
        else if (read.outcome !== 'cancelled') setNfc(read.outcome);
      });
  }, []);

  useEffect(() => {
    const check = (): void => void devices().tags.state().then(setNfc);
    check();
    return onForeground(check);
  }, []);

  useEffect(() => (isWanted ? () => devices().tags.cancel() : undefined), [isWanted]);

  const listensByItself = isWanted && nfc === 'ready' && devices().tags.readsSilently;
  useEffect(() => {
    if (!listensByItself || listening) return;
    const timer = setTimeout(listen, reads.current === 0 ? 0 : LISTEN_AGAIN_MS);
    return () => clearTimeout(timer);
  }, [listensByItself, listening, listen]);

  return { nfc, listening, listen };
}
