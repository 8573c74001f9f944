import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { devices } from '../../device/devices';
import { colors, space } from '../../theme';
import { Card, IconTile, Section, Tappable, Text, TextLink } from '../../ui';
import type { TagReading } from './useTagReading';

type Props = {
  reading: TagReading;
  disabled: boolean;
  /** Absent where no bag class is open. */
  onByNumber?: () => void;
};

export function TagCard({ reading, disabled, onByNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const { nfc, listening, listen } = reading;
  const words = (title: string, hint: string): ReactElement => (
    <>
      <IconTile
        large
        icon="phone-portrait-outline"
        color={listening ? colors.accent : colors.quiet}
      />
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      <Text quiet align="center" aria-live="polite">
        {hint}
      </Text>
    </>
  );
  return (
    <Section label={t('checkIn.tag.section')}>
      <Card variant="dashed" style={[styles.centred, listening && styles.listening]}>
        {nfc === 'ready' ? (
          <Tappable onPress={listen} disabled={disabled} style={styles.centred}>
            {words(
              t('checkIn.tag.hold'),
              t(listening ? 'checkIn.tag.listening' : 'checkIn.tag.start'),
            )}
          </Tappable>
        ) : (
          words(t(`checkIn.tag.${nfc}`), t(`checkIn.tag.${nfc}Hint`))
        )}
        {nfc === 'off' && (
          <TextLink
            label={t('checkIn.tag.openSettings')}
            onPress={() => devices().tags.openSettings()}
          />
        )}
        {onByNumber && (
          <TextLink
            label={t(nfc === 'ready' ? 'checkIn.tag.byNumber' : 'checkIn.tag.manual')}
            disabled={disabled}
            onPress={onByNumber}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm },
  listening: { borderColor: colors.accent },
});
