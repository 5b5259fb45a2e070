const WHITE = '#ffffff';
const BLACK = '#000000';

/** WCAG 2 relative luminance of a #rrggbb colour. */
function getLuminance(hex: string): number {
  const getChannel = (offset: number) => {
    const value = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

export function getContrastRatio(firstHex: string, secondHex: string): number {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The better of white and pure black has a contrast of at least 4.58 on every colour. */
export function getAccentTextHex(accentHex: string): string {
  return getContrastRatio(accentHex, WHITE) >= getContrastRatio(accentHex, BLACK) ? WHITE : BLACK;
}
