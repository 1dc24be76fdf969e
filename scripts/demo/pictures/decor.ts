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

const taper = (x: number, foot: number, colour = paint.white, height = 38): string =>
  box(x - 3.5, foot - height, 7, height, colour) + flame(x, foot - height - 1);

const bulb = (x: number, y: number): string =>
  dot(x, y + 17, 16, paint.glow, 0.35) +
  dot(x, y + 17, 9, paint.glow) +
  box(x - 3.5, y, 7, 10, paint.black);

export const decor = {
  roundArch: (c) => [
    ring(100, 98, 80, c, 4),
    ring(100, 98, 72, c, 2),
    line('M52 181H148', c, 5),
    posy(46, 44, 1, -45),
    posy(160, 146, 0.75, -55),
  ],
  timberArch: (c) => [
    mirrored(box(34, 24, 11, 158, c), line('M42 62L70 34', dark(c), 6)),
    box(18, 24, 164, 11, light(c)),
    fill('M40 28Q104 76 162 28Q176 110 172 182H148Q160 110 152 52Q96 84 40 28z', paint.white, 0.9),
    posy(44, 34, 0.9, -25),
  ],
  poles: (c) => [
    times(4, (at) =>
      moved(
        `translate(${at * 26 - 39} 0) rotate(8 100 100)`,
        box(95, 18, 9, 90, light(c)),
        box(93, 84, 13, 98, c),
        box(91, 80, 17, 9, dark(c)),
      ),
    ),
  ],
  basePlate: (c) => [
    fill('M52 122H148L186 172H14z', light(c)),
    box(14, 171, 172, 9, dark(c)),
    oval(100, 146, 22, 7, dark(c)),
    box(91, 66, 18, 81, paint.silver, 5),
  ],
  clamp: (c) => [
    line('M132 42H70Q54 42 54 58V116Q54 132 70 132H132', c, 17),
    line('M120 84V174', paint.silver, 8),
    times(6, (at) => line(`M115 ${96 + at * 5}l10-2`, paint.steel, 1.5)),
    line('M108 82H132M96 172H144', paint.steel, 7),
  ],
  drape: (c) => [
    mirrored(
      fill('M22 24H100Q92 92 46 122Q58 152 56 182H20z', c),
      line(
        'M42 28Q42 84 32 120L30 178M62 28Q58 86 37 120L44 178M82 28Q74 86 42 119',
        dark(c),
        2,
        0.6,
      ),
      line('M21 122H47', paint.gold, 5),
    ),
    line('M12 23H188', paint.steel, 5),
  ],
  flowers: (c) => [
    fill('M84 104H116Q112 120 126 140Q136 170 116 182H84Q64 170 74 140Q88 120 84 104z', c),
    line('M84 144Q78 160 86 172', light(c), 4),
    posy(100, 52, 1.1),
    posy(74, 84, 1.1, -20),
    posy(126, 84, 1.1, 20),
  ],
  garland: (c) => [
    around(
      18,
      fill('M100 36q14-26 38-18q-10 26-38 18z', c),
      fill('M100 38q26-6 34 16q-24 6-34-16z', light(c)),
    ),
    around(9, dot(100, 37, 3.5, paint.ivory)),
  ],
  flowerWall: (c) => [
    box(24, 24, 152, 158, c, 6),
    times(12, (at) => posy(52 + (at % 3) * 48, 46 + Math.floor(at / 3) * 38, 0.8, at * 47)),
  ],
  candelabra: (c) => [
    mirrored(
      line('M100 132Q42 138 42 92M100 114Q70 116 70 82M35 92H49M63 82H77', c, 4.5),
      taper(42, 90),
      taper(70, 80),
    ),
    line('M100 70V172M93 70H107', c, 6),
    taper(100, 67),
    dot(100, 146, 7, dark(c)),
    fill('M100 162Q108 178 130 182H70Q92 178 100 162z', c),
  ],
  candles: (c) => [
    times(3, (at) => {
      const [x, foot] = [58 + at * 42, [132, 108, 144][at]!];
      return (
        taper(x, foot, c, 68) +
        line(`M${x} ${foot}V180m-14 0h28M${x - 7} ${foot}h14`, paint.brass, 4.5)
      );
    }),
  ],
  votives: (c) => [
    times(3, (at) => {
      const [x, top] = [24 + at * 52, [104, 62, 122][at]!];
      return (
        box(x, top, 48, 182 - top, tint(c, 0.35), 8) +
        box(x + 11, top + 34, 26, 143 - top, paint.white) +
        flame(x + 24, top + 32)
      );
    }),
  ],
  lantern: (c) => [
    ring(100, 26, 13, c, 3.5),
    box(64, 66, 72, 110, tint(paint.glow, 0.6)),
    box(88, 128, 24, 48, paint.white),
    flame(100, 126),
    fill('M88 38H112L144 68H56z', c),
    line('M64 68V176M136 68V176', c, 5),
    line('M64 94L100 68L136 94', c, 2),
    box(56, 173, 88, 9, dark(c)),
  ],
  easel: (c) => [
    line('M100 14V170', dark(c), 5),
    mirrored(line('M97 16L56 182', c, 6)),
    box(54, 36, 92, 108, c, 4),
    box(60, 42, 80, 96, paint.white),
    line('M76 80q6-16 9 0t9-2t9 0t9-2t12 0', paint.black, 2),
    line('M80 100H120M86 111H114', paint.silver, 2),
    line('M48 146H152', dark(c), 6),
    posy(62, 42, 0.6, -35),
  ],
  neon: (c) => {
    const heart = 'M100 150C20 100 56 34 100 76C144 34 180 100 100 150z';
    return [
      box(22, 26, 156, 148, paint.black, 14),
      line(heart, c, 18, 0.2),
      line(heart, c, 8),
      line(heart, paint.white, 2.5),
    ];
  },
  festoon: (c) => [
    times(2, (row) =>
      moved(
        `translate(0 ${row * 72})`,
        line('M-40 6Q100 94 240 6', c, 2.5),
        times(5, (at) => bulb(20 + at * 40, 50 - (at - 2) ** 2 * 3.6)),
      ),
    ),
  ],
  chandelier: (c) => [
    line('M100-30V136', c, 4),
    mirrored(
      line('M100 120Q30 160 28 100M100 112Q64 140 64 92M21 100H35M57 92H71', c, 4),
      line('M100 40Q84 104 30 104', paint.white, 1.5),
      taper(28, 98, paint.white, 22),
      taper(64, 90, paint.white, 22),
      times(3, (at) => fill(`M${40 + at * 30} ${136 + at * 6}l6 14l-6 12l-6-12z`, paint.glass)),
    ),
    oval(100, 122, 10, 14, dark(c)),
  ],
  pendant: (c) => [
    line('M100-30V52', paint.black, 3),
    dot(100, 146, 34, paint.glow, 0.35),
    dot(100, 144, 14, paint.glow),
    fill('M32 140Q36 52 100 48Q164 52 168 140z', c),
    mirrored(line('M96 50Q56 70 54 140M98 50Q78 80 78 140', dark(c), 1.5)),
    line('M100 50V140M54 74H146M40 98H160M35 120H165M32 140H168', dark(c), 2),
  ],
  parasol: (c) => [
    line('M100 18V170q0 12-12 12t-12-12', paint.walnut, 4.5),
    fill('M14 96Q26 30 100 26Q174 30 186 96q-22-14-43 0q-22-14-43 0q-22-14-43 0q-22-14-43 0z', c),
    line('M100 27Q62 48 57 95M100 27V95M100 27Q138 48 143 95', dark(c), 1.5),
  ],
} satisfies Record<string, Drawing>;
