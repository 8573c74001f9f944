import { nickname, type User } from '@gym/core/contracts/me';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toastError } from '../../api/errors';
import { useChangeMe } from '../../data/me';
import { Section, SwitchRow } from '../../ui';
import { EditableRow } from './EditableRow';

const typedNickname = nickname.transform((typed) => ({ nickname: typed }));

export function NameSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const change = useChangeMe();
  const shown = change.isPending ? Boolean(change.variables.showRealName) : user.showRealName;
  return (
    <Section label={t('profile.name.title')}>
      <EditableRow
        title={t('profile.name.nickname')}
        detail={user.nickname}
        about={t('profile.name.nicknameAbout')}
        initial={user.nickname}
        schema={typedNickname}
        input={{ autoCapitalize: 'words' }}
      />
      <SwitchRow
        title={t('profile.name.showRealName')}
        detail={t('profile.name.shownAs', { name: shown ? user.realName : user.nickname })}
        value={shown}
        onChange={(showRealName) => change.mutate({ showRealName }, { onError: toastError })}
      />
    </Section>
  );
}
