import { CODE_DIGITS } from '@gym/core/contracts/auth';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Text } from '../../ui';
import { typedCode } from './typedCode';

type Props = {
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
  wrong: boolean;
  ref: Ref<TextInput>;
};

/** One real field lies over the six boxes, so paste, autofill and screen readers work as usual. */
export function CodeBoxes({ value, onChange, onSubmit, wrong, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(value.length, CODE_DIGITS - 1) : -1;
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_DIGITS }, (_, index) => (
          <View
            key={index}
            style={[styles.box, wrong && styles.wrong, index === current && styles.current]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        ref={ref}
        aria-label={t('signIn.code.label')}
        aria-invalid={wrong}
        value={value}
        onChangeText={(text) => onChange(typedCode(text, value))}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.fill,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.danger },
  current: { borderColor: colors.accent },
  // iOS ignores touches on a view that is fully see-through, and with them the Paste menu.
  field: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
});
