import type { ReactElement, ReactNode } from 'react';

import type { IconName } from '../../theme';
import { Column, IconTile, Text } from '../../ui';

type Props = { icon: IconName; title: string; children: ReactNode };

export function Intro({ icon, title, children }: Props): ReactElement {
  return (
    <>
      <IconTile icon={icon} large />
      <Column>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text quiet>{children}</Text>
      </Column>
    </>
  );
}
