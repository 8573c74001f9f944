import {
  ROSTER_SEARCH_MAX_LENGTH,
  ROSTER_SEARCH_MIN_LENGTH,
  type Attendee,
} from '@gym/core/contracts/attendees';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRosterSearch } from '../../data/attendees';
import { dotted } from '../../i18n/format';
import { colors } from '../../theme';
import { Badge, Column, Row, Skeleton, Text, TextField } from '../../ui';
import { QueryView } from '../query/QueryView';
import { AddButton } from './AddButton';

type Props = { classId: string; attendees: Attendee[]; onAdded?: (memberId: string) => void };

export function RosterSearch({ classId, attendees, onAdded }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const matches = useRosterSearch(classId, search);
  const isInClass = (id: string): boolean =>
    attendees.some(({ memberId, status }) => memberId === id && status === 'attended');
  const added = (memberId: string): void => {
    setTyped('');
    onAdded?.(memberId);
  };

  return (
    <Column>
      <TextField
        label={t('attendees.search')}
        placeholder={t('attendees.searchPlaceholder')}
        value={typed}
        onChangeText={setTyped}
        maxLength={ROSTER_SEARCH_MAX_LENGTH}
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="search"
      />
      {search.length >= ROSTER_SEARCH_MIN_LENGTH && (
        <QueryView
          query={matches}
          skeleton={<Skeleton />}
          isEmpty={(people) => people.length === 0}
          empty={<Text quiet>{t('attendees.noMatch')}</Text>}
        >
          {(people) =>
            people.map((person) => (
              <Row
                key={person.memberId}
                title={person.realName}
                detail={dotted(person.nickname, !person.active && t('attendees.lapsed'))}
                right={
                  isInClass(person.memberId) ? (
                    <Badge label={t('attendees.inClass')} color={colors.done} />
                  ) : (
                    <AddButton classId={classId} person={person} onAdded={added} />
                  )
                }
              />
            ))
          }
        </QueryView>
      )}
    </Column>
  );
}
