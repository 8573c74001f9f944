import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../api/online';
import { useBlockedMembers, useUnblock } from '../data/moderation';
import { QueryView } from '../features/query/QueryView';
import { Button, Column, EmptyState, Row, Screen, Text } from '../ui';

export function BlockedMembersScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const unblock = useUnblock();
  return (
    <Screen title={t('chat.blockedList.title')}>
      <QueryView
        query={useBlockedMembers()}
        isEmpty={(members) => members.length === 0}
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('chat.blockedList.emptyTitle')}
            message={t('chat.blockedList.emptyMessage')}
          />
        }
      >
        {(members) => (
          <>
            <Text quiet>{t('chat.blockedList.intro')}</Text>
            <Column>
              {members.map(({ userId, displayName }) => (
                <Row
                  key={userId}
                  title={displayName}
                  right={
                    <Button
                      small
                      variant="secondary"
                      label={t('chat.blockedList.unblock')}
                      accessibilityLabel={t('chat.blockedList.unblockNamed', { name: displayName })}
                      busy={unblock.isPending && unblock.variables === userId}
                      disabled={!online}
                      onPress={() => unblock.mutate(userId)}
                    />
                  }
                />
              ))}
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
