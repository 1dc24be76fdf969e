import {
  around,
  box,
  dark,
  dot,
  fill,
  flame,
  light,
  line,
  mirrored,
  moved,
  oval,
  paint,
  posy,
  ring,
  times,
  tint,
  type Drawing,
} from './shapes';

/** Two glasses side by side, from the outline of a bowl and of what is in it. */
function stemware(c: string, bowl: string, drink: string, drinkColour: string): string[] {
  const glass = [
    line('M100 96V178', c, 4),
    oval(100, 179, 23, 4, c),
    fill(bowl, tint(c, 0.65)),
    fill(drink, drinkColour, 0.85),
    line(bowl, c, 2),
  ];
  return [moved('translate(45 14) scale(.9)', ...glass), moved('translate(-34 0)', ...glass)];
}

const fork = (c: string): string =>
  line('M89 26V54M96.3 26V54M103.7 26V54M111 26V54', c, 3.5) +
  fill('M87 52H113Q113 70 103 76L106 172Q100 182 94 172L97 76Q87 70 87 52z', c);
const knife = (c: string): string =>
  fill('M95 22Q118 44 111 104H95z', light(c)) + box(95, 100, 12, 78, c, 6);
const spoon = (c: string): string =>
  fill('M97 70H103L106 172Q100 182 94 172z', c) +
  oval(100, 50, 18, 27, c) +
  oval(98, 48, 11, 19, light(c));
const fanned = (piece: string): string[] =>
  [-1, 0, 1].map((side) => moved(`translate(${side * 22} 0) rotate(${side * 11} 100 180)`, piece));

export const tabletop = {
  tablecloth: (c) => [
    fill('M22 86L12 174Q34 186 56 180Q78 190 100 183Q122 190 144 180Q166 186 188 174L178 86z', c),
    mirrored(fill('M38 100L28 180L42 182zM68 104L56 180L72 185z', dark(c), 0.55)),
    fill('M100 108L95 184H106z', dark(c), 0.55),
    oval(100, 86, 78, 20, light(c)),
    posy(100, 72, 0.7),
  ],
  runner: (c) => [
    times(4, (at) => box(10, 38 + at * 31, 180, 30, at % 2 ? paint.oak : light(paint.oak))),
    fill('M72 14Q62 60 74 100T68 186H128Q138 140 126 100T132 14z', c),
    line('M86 16Q76 60 88 100T82 184M116 16Q106 60 114 100T114 184', dark(c), 2, 0.6),
    line('M101 16Q92 60 101 100T98 184', light(c), 4),
  ],
  napkin: (c) => [
    fill('M90 108L46 40Q100 4 154 40L110 108L134 176Q100 188 66 176z', c),
    fill('M96 106L72 28L90 23zM104 106L116 24L134 30zM98 118L86 181H102z', dark(c), 0.6),
    box(84, 100, 32, 19, paint.gold, 6),
    line('M89 105H111', light(paint.gold), 2),
  ],
  plate: (c) => [
    dot(100, 100, 80, paint.white),
    ring(100, 100, 78, c, 4),
    ring(100, 100, 70, c, 1),
    dot(100, 100, 52, tint(paint.white, -0.06)),
    dot(102, 102, 49, paint.white),
  ],
  charger: (c) => [
    dot(100, 100, 84, c),
    around(40, dot(100, 23, 4, tint(c, 0.5))),
    dot(100, 100, 55, dark(c)),
    dot(102, 102, 52, light(c)),
  ],
  fork: (c) => fanned(fork(c)),
  knife: (c) => fanned(knife(c)),
  spoon: (c) => fanned(spoon(c)),
  wineGlass: (c) =>
    stemware(
      c,
      'M78 30H122Q146 104 100 114Q54 104 78 30z',
      'M71 72H129Q130 108 100 113Q70 108 71 72z',
      paint.wine,
    ),
  flute: (c) =>
    stemware(
      c,
      'M86 18H114Q124 108 100 124Q76 108 86 18z',
      'M84 46H116Q119 110 100 123Q81 110 84 46z',
      paint.glow,
    ),
  coupe: (c) =>
    stemware(
      c,
      'M64 68H136Q136 106 100 108Q64 106 64 68z',
      'M66 79H134Q128 106 100 107Q72 106 66 79z',
      paint.blush,
    ),
  goblet: (c) =>
    stemware(
      c,
      'M71 48H129Q134 132 100 138Q66 132 71 48z',
      'M71 70H129Q130 132 100 137Q70 132 71 70z',
      c,
    ),
  cakeStand: (c) => [
    box(54, 86, 92, 44, paint.white, 6),
    box(70, 50, 60, 38, light(paint.blush), 6),
    posy(108, 48, 0.6, 12),
    fill('M92 134H108Q104 168 132 182H68Q96 168 92 134z', dark(c)),
    box(34, 128, 132, 9, c, 4),
  ],
  dispenser: (c) => [
    mirrored(line('M68 146L58 181', paint.black, 4)),
    box(58, 42, 84, 104, tint(paint.glass, 0.5), 16),
    box(62, 70, 76, 72, tint(paint.glow, 0.3), 13),
    times(3, (at) => dot(79 + at * 21, 88 + (at % 2) * 16, 9, paint.amber, 0.7)),
    box(68, 30, 64, 14, c, 4),
    dot(100, 26, 7, c),
    line('M60 147H140', paint.black, 4),
    line('M92 128H108M100 128V152', c, 6),
  ],
  chafer: (c) => [
    mirrored(
      line('M40 134L32 181M26 122H14', dark(c), 6),
      box(62, 166, 22, 14, paint.steel),
      flame(73, 165),
    ),
    fill('M30 116Q32 62 76 62H124Q168 62 170 116z', light(c)),
    line('M48 98Q54 76 78 74', paint.white, 4, 0.7),
    line('M82 102H118', paint.gold, 6),
    box(32, 120, 136, 22, c, 8),
    box(24, 114, 152, 9, dark(c), 4),
  ],
  urn: (c) => [
    mirrored(line('M64 70H50V92H64', paint.black, 5)),
    dot(100, 26, 7, paint.black),
    oval(100, 44, 36, 15, dark(c)),
    box(62, 42, 76, 122, c, 5),
    box(71, 50, 9, 104, light(c), 4),
    box(58, 160, 84, 22, paint.black, 5),
    line('M100 126V150M93 136H107', paint.black, 6),
  ],
  bucket: (c) => [
    moved(
      'rotate(16 100 100)',
      fill('M84 120V70l10-22V18h12v30l10 22v50z', paint.emerald),
      box(93, 14, 14, 32, paint.gold, 4),
    ),
    mirrored(ring(46, 116, 10, dark(c), 3)),
    fill('M50 90H150L136 182H64z', c),
    fill('M64 98H76L82 174H73z', light(c)),
    box(45, 85, 110, 9, dark(c), 4),
  ],
} satisfies Record<string, Drawing>;
