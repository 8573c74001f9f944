import { REPORT_REASONS, type Message, type ReportReason } from '@gym/core/contracts/chat';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../api/online';
import { useBlock, useReportMessage, useUnblock } from '../../data/moderation';
import { colors } from '../../theme';
import { Column, IconTile, Row, Sheet, Text, toast, UndoBar } from '../../ui';

type Props = { message: Message | null; onClose: () => void };

/** The sheet behind a long press. It stays mounted, so that a block can be undone after it closes. */
export function MessageOptions({ message, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const report = useReportMessage();
  const block = useBlock();
  const unblock = useUnblock();
  const [askingReason, setAskingReason] = useState(false);

  const close = (): void => {
    setAskingReason(false);
    onClose();
  };
  const reportAs = (messageId: string, reason: ReportReason): void => {
    report.mutate({ messageId, reason }, { onSuccess: () => toast.success(t('chat.reported')) });
    close();
  };
  const blockSender = ({ senderId, senderName }: Message): void => {
    block.mutate({ userId: senderId, displayName: senderName });
    close();
  };

  return (
    <>
      {message && (
        <Sheet
          visible
          title={askingReason ? t('chat.reportTitle') : message.senderName}
          onClose={close}
        >
          <Text quiet numberOfLines={2}>
            {message.text}
          </Text>
          {askingReason ? (
            <Column>
              {REPORT_REASONS.map((reason) => (
                <Row
                  key={reason}
                  title={t(`chat.reason.${reason}`)}
                  chevron={false}
                  disabled={!online}
                  onPress={() => reportAs(message.id, reason)}
                />
              ))}
            </Column>
          ) : (
            <Column>
              <Row
                title={t('chat.report')}
                detail={t('chat.reportDetail')}
                left={<IconTile icon="flag" />}
                disabled={!online}
                onPress={() => setAskingReason(true)}
              />
              <Row
                destructive
                chevron={false}
                title={t('chat.block')}
                detail={t('chat.blockDetail')}
                left={<IconTile icon="ban" color={colors.danger} />}
                disabled={!online}
                onPress={() => blockSender(message)}
              />
            </Column>
          )}
        </Sheet>
      )}
      {block.isSuccess && (
        <UndoBar
          raised
          message={t('chat.blocked', { name: block.variables.displayName })}
          onUndo={() => unblock.mutate(block.variables.userId)}
          onDismiss={block.reset}
        />
      )}
    </>
  );
}
