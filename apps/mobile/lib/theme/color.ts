/** Returns the red, green and blue channels (0 to 255) of a `#rrggbb` colour. */
export function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

/** Moves each channel of the `#rrggbb` colour `from` toward `to` by `ratio` (0 to 1). */
export function mixColors(from: string, to: string, ratio: number): string {
  const targets = parseChannels(to);
  const channels = parseChannels(from).map(
    (value, index) => value + ((targets[index] ?? value) - value) * ratio,
  );
  return `#${channels.map(formatChannel).join('')}`;
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#ffffff', ratio);
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#000000', ratio);
}

/** Appends an alpha channel (0 to 1) to a `#rrggbb` colour. */
export function applyAlpha(color: string, alpha: number): string {
  return `${color}${formatChannel(alpha * 255)}`;
}

/** Returns a `boxShadow` value, which both iOS and Android render. */
export function createGlowShadow(color: string, blurRadius = 14): string {
  return `0 0 ${blurRadius}px ${applyAlpha(color, 0.42)}`;
}
