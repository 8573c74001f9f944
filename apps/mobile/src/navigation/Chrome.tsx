import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../api/online';
import { colors } from '../theme';
import { IconButton, ScreenChromeContext, type ScreenChrome } from '../ui';

const WAYS_OUT = {
  pushed: { icon: 'chevron-back', label: 'common.back' },
  task: { icon: 'close', label: 'common.close' },
  minimisable: { icon: 'chevron-down', label: 'common.minimise' },
} as const;

type Kind = keyof typeof WAYS_OUT | 'tab' | 'first';

function Chrome({ kind, children }: { kind: Kind; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = !useOnline();

  const chrome = useMemo((): ScreenChrome => {
    if (kind === 'first') return { offline };
    if (kind === 'tab') {
      const trailing = (
        <IconButton
          icon="person-circle-outline"
          color={colors.quiet}
          label={t('common.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      );
      return { offline, trailing, aboveTabBar: true };
    }
    const { icon, label } = WAYS_OUT[kind];
    const leading = <IconButton icon={icon} label={t(label)} onPress={() => navigation.goBack()} />;
    return { offline, leading };
  }, [kind, navigation, offline, t]);

  return <ScreenChromeContext value={chrome}>{children}</ScreenChromeContext>;
}

/** A navigator's `layout` for screens of one kind. */
export function chromeFor(kind: Kind): (props: { children: ReactNode }) => ReactElement {
  return ({ children }) => <Chrome kind={kind}>{children}</Chrome>;
}
