import type { Receipt, RewardItem } from '@gym/core/contracts/rewards';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';

import { errorMessage } from '../../api/errors';
import { useOnline } from '../../api/online';
import { useRedeem } from '../../data/rewards';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { Button, ConfirmDialog, FieldError, Row, Section, Text } from '../../ui';

function detailOf({ cost, description }: RewardItem): string {
  const price = t('rewards.points', { count: cost, points: formatNumber(cost) });
  return description ? `${price}\n${description}` : price;
}

type Props = { items: RewardItem[]; balance: number; onReceipt: (receipt: Receipt) => void };

export function RewardItems({ items, balance, onReceipt }: Props): ReactElement {
  const online = useOnline();
  const redeem = useRedeem();
  // One id for as long as the dialog is open, so that trying again cannot spend twice.
  const [order, setOrder] = useState<{ item: RewardItem; requestId: string } | null>(null);

  const close = (): void => {
    setOrder(null);
    redeem.reset();
  };
  const onSuccess = (receipt: Receipt): void => {
    close();
    onReceipt(receipt);
  };

  return (
    <Section label={t('rewards.items')}>
      {items.length === 0 && <Text quiet>{t('rewards.noItems')}</Text>}
      {items.map((item) => (
        <Row
          key={item.id}
          title={item.name}
          detail={detailOf(item)}
          right={
            item.cost > balance ? (
              <Text quiet>{t('rewards.toGo', { points: formatNumber(item.cost - balance) })}</Text>
            ) : (
              <Button
                small
                variant="secondary"
                label={t('rewards.redeem')}
                accessibilityLabel={t('rewards.redeemNamed', { name: item.name })}
                disabled={!online}
                onPress={() => setOrder({ item, requestId: uuid() })}
              />
            )
          }
        />
      ))}
      {order && (
        <ConfirmDialog
          visible
          title={t('rewards.confirmTitle', { name: order.item.name })}
          message={t('rewards.confirmMessage', {
            cost: formatNumber(order.item.cost),
            balance: formatNumber(balance),
          })}
          confirmLabel={t('rewards.confirm')}
          busy={redeem.isPending}
          onConfirm={() =>
            redeem.mutate(
              { itemId: order.item.id, cost: order.item.cost, requestId: order.requestId },
              { onSuccess },
            )
          }
          onCancel={close}
        >
          {redeem.error && <FieldError message={errorMessage(redeem.error)} />}
        </ConfirmDialog>
      )}
    </Section>
  );
}
