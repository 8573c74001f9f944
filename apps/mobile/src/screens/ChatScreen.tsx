import type { Message } from '@gym/core/contracts/chat';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useChannels } from '../data/chat';
import { useMe } from '../data/me';
import { Composer } from '../features/chat/Composer';
import { MessageList } from '../features/chat/MessageList';
import { MessageOptions } from '../features/chat/MessageOptions';
import { QueryView } from '../features/query/QueryView';
import { Banner, listContentStyle, Pills, Screen } from '../ui';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const lapsed = useMe().data?.active === false;
  const query = useChannels();
  const [chosenId, setChosenId] = useState<string>();
  const [pressed, setPressed] = useState<Message | null>(null);
  const channels = query.data ?? [];
  const channel = channels.find(({ id }) => id === chosenId) ?? channels[0];
  const openOptions = useCallback((message: Message) => {
    Keyboard.dismiss();
    setPressed(message);
  }, []);

  const composer = channel && <Composer channelId={channel.id} />;
  return (
    <Screen
      title={t('common.tabs.Chat')}
      scroll={false}
      footer={lapsed ? <Banner message={t('chat.lapsed')} /> : composer}
    >
      {channels.length !== 1 && (
        <View style={listContentStyle}>
          <QueryView query={query}>
            {() => (
              <Pills
                label={t('chat.channel')}
                options={channels.map(({ id, kind, name }) => ({
                  value: id,
                  label: kind === 'gym' ? t('chat.wholeGym') : name,
                }))}
                value={channel?.id ?? ''}
                onChange={setChosenId}
              />
            )}
          </QueryView>
        </View>
      )}
      {channel && <MessageList key={channel.id} channel={channel} onOptions={openOptions} />}
      <MessageOptions message={pressed} onClose={() => setPressed(null)} />
    </Screen>
  );
}
