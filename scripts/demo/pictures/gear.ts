import {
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
  ring,
  times,
  tint,
  type Drawing,
} from './shapes';

export const gear = {
  tent: (c) => [
    box(20, 116, 160, 58, tint(paint.glow, 0.55)),
    times(5, (at) => line(`M${14 + at * 43} 116V181`, paint.oak, 3.5)),
    mirrored(line('M64 50V28', paint.oak, 2)),
    fill('M64 28l16 5l-16 5zM136 28l16 5l-16 5z', paint.rust),
    fill('M4 118Q48 92 64 46Q100 92 136 46Q152 92 196 118z', c),
    mirrored(line('M64 50Q60 92 50 117M64 50Q78 96 92 117', dark(c), 1)),
    box(4, 116, 192, 8, tint(c, -0.08)),
  ],
  floor: (c) => [
    times(16, (at) => {
      const [column, row] = [at % 4, Math.floor(at / 4)];
      return box(22 + column * 39, 22 + row * 39, 38, 38, (column + row) % 2 ? c : tint(c, 0.8));
    }),
  ],
  stage: (c) => [
    mirrored(line('M22 132V181M48 120V164M22 172L100 134', paint.silver, 5)),
    fill('M42 88H158L190 124H10z', c),
    box(10, 123, 180, 11, paint.steel),
  ],
  heater: (c) => [
    dot(100, 46, 32, paint.glow, 0.35),
    box(96, 56, 8, 66, dark(c)),
    box(86, 30, 28, 28, paint.rust, 4),
    fill('M44 32Q100 2 156 32z', c),
    box(77, 116, 46, 64, c, 9),
    box(84, 124, 6, 48, light(c)),
    box(71, 176, 58, 6, dark(c)),
  ],
  speaker: (c) => [
    line('M100 112V176M100 146L66 182M100 146L134 182', paint.steel, 4.5),
    box(67, 14, 66, 104, c, 8),
    dot(100, 82, 25, light(c)),
    dot(100, 82, 20, dark(c)),
    dot(100, 82, 7, light(c)),
    box(83, 26, 34, 20, light(c), 5),
  ],
  microphone: (c) => [
    moved(
      'rotate(32 100 100)',
      fill('M85 66H115L109 184H91z', c),
      dot(100, 42, 26, paint.silver),
      line('M79 30H121M75 42H125M79 54H121M90 19V64M110 19V64M100 17V66', paint.steel, 1.2),
      box(83, 63, 34, 9, light(c)),
      box(94, 98, 12, 20, paint.glass),
    ),
  ],
  mixer: (c) => [
    box(22, 36, 156, 132, c, 10),
    times(18, (at) =>
      dot(
        42 + (at % 6) * 23,
        54 + Math.floor(at / 6) * 18,
        5,
        [paint.sky, paint.sage, paint.rust][Math.floor(at / 6)]!,
      ),
    ),
    times(
      6,
      (at) =>
        line(`M${42 + at * 23} 110V154`, light(c), 3) +
        box(35 + at * 23, 114 + ((at * 17) % 30), 14, 8, paint.white),
    ),
  ],
  uplight: (c) => [
    fill('M72 120L30-20H170L128 120z', c, 0.4),
    box(66, 118, 68, 64, paint.black, 9),
    oval(100, 120, 32, 9, light(c)),
    box(86, 148, 28, 12, c),
  ],
  cable: (c) => [
    times(4, (at) => ring(90 + at * 5, 88 + at * 2, 56 - (at % 2) * 7, at % 2 ? dark(c) : c, 6)),
    line('M92 144Q110 174 146 168', c, 6),
    line('M168 161H180M168 171H180', paint.silver, 3.5),
    box(142, 156, 28, 20, paint.black, 5),
    box(88, 26, 16, 28, paint.sky, 3),
  ],
  generator: (c) => [
    line('M62 72V52H138V72', paint.black, 10),
    mirrored(box(44, 170, 22, 12, paint.black)),
    box(30, 68, 140, 106, c, 20),
    box(98, 90, 58, 62, paint.black, 8),
    times(2, (at) => dot(114 + at * 26, 132, 8, paint.silver)),
    box(108, 100, 38, 12, paint.sage),
    times(5, (at) => line(`M46 ${98 + at * 12}H84`, dark(c), 4)),
  ],
  tape: (c) => [
    fill('M96 166H184l-5 8l5 8H96z', dark(c)),
    dot(104, 118, 64, dark(c)),
    dot(92, 118, 64, c),
    dot(92, 118, 38, paint.rattan),
    dot(92, 118, 33, tint(paint.rattan, 0.7)),
  ],
  tin: (c) => [
    moved('translate(-200 -206) scale(3)', flame(100, 102)),
    box(52, 104, 96, 78, paint.silver, 8),
    box(52, 122, 96, 42, c, 0),
    box(48, 100, 104, 9, paint.steel, 4),
    line('M78 138H122M86 149H114', paint.white, 4),
  ],
  bottle: (c) => [
    box(86, 24, 28, 18, paint.black, 3),
    fill('M88 42H112Q140 58 140 80V172Q140 182 130 182H70Q60 182 60 172V80Q60 58 88 42z', c),
    box(70, 94, 60, 60, paint.white, 5),
    line('M82 114H118M82 126H110M82 136H114', dark(c), 3.5),
  ],
  batteries: (c) => [
    times(3, (at) =>
      moved(
        `translate(${at * 46} 0)`,
        box(47, 46, 14, 10, paint.silver),
        box(35, 52, 38, 130, paint.black, 6),
        box(35, 52, 38, 44, c, 6),
        line('M47 74H61M54 67V81', paint.white, 3),
      ),
    ),
  ],
  carton: (c) => [
    fill('M30 82L62 54H176L144 82z', light(paint.rattan)),
    fill('M144 82L176 54V152L144 182z', dark(paint.rattan)),
    box(30, 82, 114, 100, paint.rattan, 0),
    fill('M78 82L110 54H128L96 82V104H78z', paint.ivory),
    box(46, 122, 82, 42, c, 4),
    line('M60 137H114M60 149H96', paint.white, 4),
  ],
  firstAid: (c) => [
    line('M76 72V52H124V72', dark(c), 8),
    box(26, 70, 148, 112, c, 14),
    box(89, 94, 22, 64, paint.white, 3),
    box(68, 115, 64, 22, paint.white, 3),
  ],
  extinguisher: (c) => [
    line('M96 42Q54 40 58 128M96 34L134 20M100 40H134', paint.black, 6),
    box(92, 30, 18, 26, paint.silver),
    box(73, 52, 56, 130, c, 22),
    box(73, 98, 56, 44, paint.white, 0),
    line('M86 113H116M86 126H108', c, 4),
    box(73, 168, 56, 14, paint.black, 4),
  ],
} satisfies Record<string, Drawing>;
