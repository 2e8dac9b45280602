const BLACK = '#000000';
const WHITE = '#FFFFFF';

function getLinearChannel(hexColor: string, channelIndex: number): number {
  const start = 1 + channelIndex * 2;
  const value = parseInt(hexColor.slice(start, start + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string): number {
  return (
    0.2126 * getLinearChannel(hexColor, 0) +
    0.7152 * getLinearChannel(hexColor, 1) +
    0.0722 * getLinearChannel(hexColor, 2)
  );
}

/** Returns the WCAG contrast ratio, 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Returns black or white, whichever reaches 4.5:1 on `background` (`#RRGGBB`). */
export function getReadableTextColor(background: string): string {
  return getContrastRatio(background, WHITE) >= 4.5 ? WHITE : BLACK;
}
