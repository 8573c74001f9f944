import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colors, typeScale, type TypeVariant } from '../theme';

type Props = Omit<TextProps, 'children'> & {
  children: ReactNode;
  variant?: TypeVariant;
  quiet?: boolean;
  color?: string;
  align?: 'center' | 'right';
};

// Big figures are already large; doubling them would push them off a small phone.
const LARGE_SIZE = 22;

export function Text({
  variant = 'body',
  quiet = variant === 'label',
  color = quiet ? colors.quiet : colors.text,
  align,
  style,
  ...rest
}: Props): ReactElement {
  const type = typeScale[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={type.fontSize >= LARGE_SIZE ? 1.3 : 2}
      style={[type, { color }, align && { textAlign: align }, style]}
      {...rest}
    />
  );
}
