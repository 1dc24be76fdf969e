/** Drawings are 200 square and stand on a floor at 182. Each is SVG, in the colour it is given. */
export type Drawing = (colour: string) => string[];

export const paint = {
  gold: '#C79A45',
  brass: '#B08542',
  copper: '#BC7350',
  silver: '#A9B1BA',
  steel: '#7C8792',
  black: '#33363D',
  white: '#FCFBF8',
  ivory: '#F6EDDA',
  oak: '#BE8F5E',
  walnut: '#7D5537',
  rattan: '#D3AE76',
  blush: '#E9B3AE',
  sage: '#97AE8E',
  leaf: '#5C8763',
  emerald: '#22705A',
  navy: '#2F4470',
  sky: '#8FAFCB',
  wine: '#82303F',
  rust: '#C4673F',
  amber: '#DE9F3D',
  red: '#C8402F',
  glass: '#9CC3D3',
  glow: '#FFD778',
};

/** Mixes in white, or black when the amount is below 0. */
export function tint(colour: string, amount: number): string {
  const target = amount < 0 ? 0 : 255;
  return colour.replace(/[\dA-F]{2}/gi, (hex) => {
    const channel = parseInt(hex, 16);
    const mixed = Math.round(channel + (target - channel) * Math.abs(amount));
    return mixed.toString(16).padStart(2, '0');
  });
}

export const dark = (colour: string): string => tint(colour, -0.18);
export const light = (colour: string): string => tint(colour, 0.22);

export function fill(path: string, colour: string, opacity = 1): string {
  return `<path d="${path}" fill="${colour}" opacity="${opacity}"/>`;
}

export function line(path: string, colour: string, width: number, opacity = 1): string {
  const ends = 'stroke-linecap="round" stroke-linejoin="round"';
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" opacity="${opacity}" ${ends}/>`;
}

export function box(x: number, y: number, w: number, h: number, colour: string, round = 2): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${round}" fill="${colour}"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, colour: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${colour}"/>`;
}

export function dot(x: number, y: number, radius: number, colour: string, opacity = 1): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}" opacity="${opacity}"/>`;
}

export function ring(x: number, y: number, radius: number, colour: string, width: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;
}

export function moved(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

export function times(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** The left half of something, and its reflection. */
export function mirrored(...parts: string[]): string {
  return parts.join('') + moved('matrix(-1 0 0 1 200 0)', ...parts);
}

/** Repeats parts around the centre of the drawing. */
export function around(count: number, ...parts: string[]): string {
  return times(count, (index) => moved(`rotate(${(index * 360) / count} 100 100)`, ...parts));
}

export function flame(x: number, y: number): string {
  return (
    dot(x, y - 7, 11, paint.glow, 0.3) + fill(`M${x} ${y}c-7-3-3-9 0-15c3 6 7 12 0 15z`, '#F5A93A')
  );
}

/** Roses and leaves, centred on a point. */
export function posy(x: number, y: number, scale: number, turn = 0): string {
  const rose = (left: number, top: number, size: number, colour: string): string =>
    moved(
      `translate(${left} ${top}) scale(${size})`,
      dot(0, 0, 10, colour),
      line('M0 0a2 2 0 1 1 3-2a4.5 4.5 0 1 1-7-2M-6 4a7 7 0 0 0 12 0', dark(colour), 1),
    );
  const leaves = times(11, (index) =>
    moved(
      `scale(1 .72) rotate(${index * 33})`,
      fill('M8 0q16-13 34 0q-18 13-34 0z', index % 2 ? paint.sage : paint.leaf),
    ),
  );
  return moved(
    `translate(${x} ${y}) rotate(${turn}) scale(${scale})`,
    leaves,
    rose(-17, 3, 0.9, paint.ivory),
    rose(17, 2, 0.85, paint.white),
    rose(5, -11, 0.8, light(paint.rust)),
    rose(0, 4, 1.15, paint.blush),
  );
}
