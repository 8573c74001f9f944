import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, typeScale } from '../theme';
import { Column, Inline } from './Layout';
import { Text } from './Text';
import { TextLink, type LinkProps } from './TextLink';

type Props = { label: string; link?: LinkProps };

export function SectionLabel({ label, link }: Props): ReactElement {
  return (
    <Inline spread style={styles.line}>
      <Text variant="label" role="heading" aria-level={2} style={styles.label}>
        {label}
      </Text>
      {link && (
        <View style={styles.link}>
          <TextLink {...link} variant="label" />
        </View>
      )}
    </Inline>
  );
}

export function Section({ children, ...label }: Props & { children: ReactNode }): ReactElement {
  return (
    <Column>
      <SectionLabel {...label} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { zIndex: 1 },
  label: { flexShrink: 1 },
  // The link keeps a full touch target without making its line taller than the label.
  link: { marginVertical: (typeScale.label.lineHeight - sizes.touch) / 2 },
});
