import { colors, tones } from './tokens';

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstHex, secondHex) {
  const luminances = [getLuminance(firstHex), getLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each([
  ...Object.values(tones),
  { text: 'text-muted', fill: 'background' },
  { text: 'text-muted', fill: 'surface-muted' },
  { text: 'surface', fill: 'primary-fill' },
  { text: 'surface', fill: 'danger-bright' },
  { text: 'on-primary-muted', fill: 'primary' },
  { text: 'accent', fill: 'primary' },
])('has a contrast of at least 4.5 for $text on $fill', ({ text, fill }) => {
  expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
});
