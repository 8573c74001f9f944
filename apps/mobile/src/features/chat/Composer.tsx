import { charactersOver, messageText } from '@gym/core/contracts/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';

import { errorMessage } from '../../api/errors';
import { useOnline } from '../../api/online';
import { useSendMessage } from '../../data/chat';
import { sizes, space } from '../../theme';
import { FieldError, IconButton, Inline, TextField } from '../../ui';

// Enter sends in a browser; a phone's return key starts a new line.
const ENTER_SENDS = Platform.OS === 'web';

export function Composer({ channelId }: { channelId: string }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const send = useSendMessage();
  const [text, setText] = useState('');
  const excess = charactersOver(text.trim());
  const ready = online && !send.isPending && messageText.safeParse(text).success;

  const submit = (): void => {
    if (!ready) return;
    // A send that got no answer may have arrived, so the same words go again under the same id.
    const failed = send.isError ? send.variables : undefined;
    const isRetry = failed?.text === text && failed.channelId === channelId;
    send.mutate(isRetry ? failed : { channelId, text, requestId: uuid() }, {
      onSuccess: () =>
        setText((typed) => (typed.startsWith(text) ? typed.slice(text.length) : typed)),
    });
  };

  const failure = send.error ? errorMessage(send.error) : undefined;
  return (
    <>
      <FieldError message={excess > 0 ? t('chat.tooLong', { count: excess }) : failure} />
      <Inline style={styles.line}>
        <View style={styles.field}>
          <TextField
            hideLabel
            label={t('chat.field')}
            placeholder={t('chat.field')}
            value={text}
            onChangeText={setText}
            editable={online}
            multiline={!ENTER_SENDS}
            blurOnSubmit={false}
            onSubmitEditing={ENTER_SENDS ? submit : undefined}
            style={styles.input}
          />
        </View>
        <IconButton
          filled
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!ready}
          onPress={submit}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { minHeight: sizes.touch, maxHeight: sizes.touch * 3, paddingVertical: space.sm },
});
