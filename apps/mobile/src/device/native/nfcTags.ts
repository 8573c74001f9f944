import { Platform } from 'react-native';
import NfcManager, {
  Ndef,
  NfcAdapter,
  NfcError,
  NfcTech,
  type NdefRecord,
  type TagEvent,
} from 'react-native-nfc-manager';

import type { NfcState, TagRead, TagReader } from '../tags';

function idsInRecord(record: NdefRecord): string[] {
  const payload = Uint8Array.from(record.payload);
  if (Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT)) {
    return [Ndef.text.decodePayload(payload)];
  }
  if (!Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_URI)) return [];
  const uri = Ndef.uri.decodePayload(payload);
  const lastPart = uri.split(/[/:=]/).filter(Boolean).pop();
  return [uri, lastPart ?? ''];
}

function idsOf(tag: TagEvent): string[] {
  const written = (tag.ndefMessage ?? []).flatMap((record) => {
    try {
      return idsInRecord(record);
    } catch {
      // A damaged record leaves the chip's own id.
      return [];
    }
  });
  // The decoder gives null for text that is not UTF-8, whatever its types say.
  const ids = [...written, tag.id].map((id) => id?.trim() ?? '');
  return [...new Set(ids.filter(Boolean))];
}

// These errors have empty messages, so only their classes tell them apart.
function outcomeOf(error: unknown): TagRead {
  if (error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout) {
    return { outcome: 'cancelled' };
  }
  if (error instanceof NfcError.RadioDisabled) return { outcome: 'off' };
  if (error instanceof NfcError.UnsupportedFeature) return { outcome: 'unsupported' };
  return { outcome: 'failed' };
}

export function nfcTags(): TagReader {
  let started = false;
  let latestRead = 0;
  let sessionClosed: Promise<unknown> = Promise.resolve();

  async function state(): Promise<NfcState> {
    try {
      if (!(await NfcManager.isSupported())) return 'unsupported';
      if (!started) await NfcManager.start();
      started = true;
      return (await NfcManager.isEnabled()) ? 'ready' : 'off';
    } catch {
      return 'unsupported';
    }
  }

  const closeSession = (): Promise<void> =>
    NfcManager.cancelTechnologyRequest().catch(() => undefined);

  async function readOnce(prompt: string, isWanted: () => boolean): Promise<TagRead> {
    const found = await state();
    if (found !== 'ready') return { outcome: found };
    if (!isWanted()) return { outcome: 'cancelled' };
    // NfcA and NfcV let Android read the id of a blank tag. On iOS, Ndef already matches any tag.
    await NfcManager.requestTechnology([NfcTech.Ndef, NfcTech.NfcA, NfcTech.NfcV], {
      alertMessage: prompt,
      isReaderModeEnabled: true,
      readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_V,
    });
    const tag = await NfcManager.getTag();
    if (!isWanted()) return { outcome: 'cancelled' };
    const tagIds = tag ? idsOf(tag) : [];
    return tagIds.length > 0 ? { outcome: 'read', tagIds } : { outcome: 'failed' };
  }

  function cancel(): void {
    latestRead += 1;
    if (started) sessionClosed = Promise.all([sessionClosed, closeSession()]);
  }

  return {
    readsSilently: Platform.OS === 'android',
    state,
    cancel,
    read(prompt) {
      cancel();
      const thisRead = latestRead;
      const result = sessionClosed
        .then(() => readOnce(prompt, () => thisRead === latestRead))
        .catch(outcomeOf);
      // Android takes a second to close a session. The next read waits for that; this one does not.
      sessionClosed = result.then(closeSession);
      return result;
    },
    openSettings() {
      if (Platform.OS === 'android') NfcManager.goToNfcSetting().catch(() => undefined);
    },
  };
}
