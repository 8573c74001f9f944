import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClass } from '../../data/classes';
import { classTitle } from '../../i18n/format';
import { Button, Sheet, Text } from '../../ui';
import { QueryView } from '../query/QueryView';
import { BagGrid } from '../schedule/BagGrid';
import { ownBag } from '../schedule/classWords';

type Props = {
  classId: string;
  /** Null where the gym has no bag left to choose. */
  onChoose: (bagId: string | null) => void;
  onClose: () => void;
};

/** Manual check-in to a bag class. Choosing a bag is the check-in. */
export function BagSheet({ classId, onChoose, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const detail = useClass(classId);
  return (
    <Sheet visible title={t('checkIn.chooseBag')} onClose={onClose}>
      <QueryView query={detail}>
        {(session) => (
          <>
            <Text quiet>{t('checkIn.chooseBagHint', { title: classTitle(session) })}</Text>
            <BagGrid
              session={session}
              chosen={ownBag(session)}
              onChoose={({ id }) => onChoose(id)}
            />
            {!session.attending && session.bags.every((bag) => bag.taken) && (
              <Button
                label={t('checkIn.actionFor', { title: classTitle(session) })}
                onPress={() => onChoose(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
