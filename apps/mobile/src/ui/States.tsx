import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, space, type IconName } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  color?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
};

export function EmptyState({
  icon,
  title,
  message,
  color = colors.quiet,
  action,
}: Props): ReactElement {
  return (
    <Card variant="dashed" style={styles.card}>
      <IconTile icon={icon} color={color} large />
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text quiet align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} variant="secondary" small />}
    </Card>
  );
}

export function ErrorState({
  message,
  onRetry,
}: {
  message: string;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      color={colors.danger}
      title={t('common.couldNotLoad')}
      message={message}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: space.xxl } });
