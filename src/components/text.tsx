import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, fonts, typography, type ColorName } from '@/theme/tokens';

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  preset?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fonts;
}

export function Text({ preset = 'body', color = 'text', weight, style, ...props }: TextProps) {
  const presetStyle = typography[preset];
  const fontFamily = weight ? fonts[weight] : presetStyle.fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ ...presetStyle, fontFamily, color: colors[color] }, style]}
      {...props}
    />
  );
}
