import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { colors, typography } from '@/theme/tokens';

import { MAX_FONT_SCALE } from './text';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// No lineHeight: iOS misaligns the text of a single-line input that has one.
const INPUT_STYLE = {
  fontFamily: typography.value.fontFamily,
  fontSize: typography.value.fontSize,
  color: colors.text,
  minWidth: 0,
  padding: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** An unframed text input in the theme's type and colours. */
export function Input({ style, ...props }: InputProps) {
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors['text-muted']}
      cursorColor={colors['primary-fill']}
      style={[INPUT_STYLE, style]}
      {...props}
    />
  );
}
