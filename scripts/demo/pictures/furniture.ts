import {
  box,
  dark,
  dot,
  fill,
  light,
  line,
  mirrored,
  oval,
  paint,
  posy,
  times,
  tint,
  type Drawing,
} from './shapes';

const chairBase = (c: string, cushion: string): string[] => [
  mirrored(line('M74 116L72 170', dark(c), 5), line('M65 124L62 182', c, 6)),
  line('M64 148H136M63 162H137', c, 3.5),
  box(60, 116, 80, 10, c, 4),
  fill('M71 103H129Q140 108 140 117H60Q60 108 71 103z', cushion),
];

function upholstered(c: string, half: number, seats: number): string[] {
  const left = 100 - half;
  const seat = (2 * half - 36) / seats;
  return [
    mirrored(line(`M${left + 16} 160l-4 21`, paint.gold, 5)),
    box(left + 9, 66, 2 * half - 18, 80, dark(c), 26),
    times(seats * 4, (at) => box(left + 18.5 + (at * seat) / 4, 72, seat / 4 - 1, 66, c, 9)),
    box(left + 6, 142, 2 * half - 12, 21, dark(c), 7),
    times(seats, (at) => box(left + 18.5 + at * seat, 126, seat - 1, 21, light(c), 8)),
    mirrored(box(left, 108, 20, 53, c, 10)),
  ];
}

export const furniture = {
  chiavari: (c) => [
    mirrored(line('M71 20L74 112', c, 5.5)),
    line('M72 30Q100 24 128 30M72 46H128M74 88H126', c, 4.5),
    times(4, (at) => line(`M${83.5 + at * 11} 47V87`, dark(c), 2.6)),
    line('M89 29V45M111 29V45', dark(c), 2.6),
    ...chairBase(c, paint.white),
  ],
  crossBack: (c) => [
    line('M76 40Q104 66 122 106M124 40Q96 66 78 106', dark(c), 5),
    mirrored(line('M70 34L74 112', c, 6)),
    line('M71 35Q100 22 129 35', c, 13),
    ...chairBase(c, paint.rattan),
  ],
  foldingChair: (c) => [
    mirrored(line('M70 112L78 172', dark(c), 6), line('M73 30L62 182', c, 7)),
    box(72, 27, 56, 20, c, 5),
    box(71, 56, 58, 9, c),
    line('M65 160H135', c, 6),
    fill('M70 102H130L143 118H57z', light(c)),
    box(57, 117, 86, 8, dark(c), 3),
  ],
  stool: (c) => [
    mirrored(line('M88 56L82 172', dark(c), 5), line('M76 56L62 182', c, 6.5)),
    line('M67 140H133', c, 5),
    box(66, 44, 68, 15, paint.walnut, 7),
    oval(100, 45, 34, 8, paint.oak),
  ],
  bench: (c) => [
    mirrored(line('M46 128L54 174', dark(c), 8), line('M38 128L28 180', c, 9)),
    line('M36 156H164', dark(c), 6),
    fill('M24 106H176L192 120H8z', light(c)),
    box(8, 119, 184, 11, c),
  ],
  sofa: (c) => upholstered(c, 94, 2),
  armchair: (c) => upholstered(c, 56, 1),
  pouf: (c) => [
    box(38, 100, 124, 82, c, 38),
    mirrored(line('M66 116Q46 146 68 179M89 120Q82 150 90 181', dark(c), 2)),
    oval(100, 110, 50, 15, light(c)),
    oval(100, 110, 18, 5, dark(c)),
  ],
  farmTable: (c) => [
    mirrored(box(44, 100, 9, 66, dark(c)), fill('M19 100H34L31 182H22z', c)),
    box(19, 100, 162, 14, dark(c)),
    fill('M36 70H164L194 94H6z', light(c)),
    line('M27 78H173M17 86H183', c, 1),
    box(6, 93, 188, 9, c),
  ],
  roundTable: (c) => [
    mirrored(line('M56 96V136L38 181M56 136L72 174M56 128L88 100', paint.steel, 4.5)),
    oval(100, 87, 88, 22, dark(c)),
    oval(100, 81, 88, 22, light(c)),
    line('M44 74H130M62 84H164M50 92H116', c, 1),
  ],
  cocktailTable: (c) => [
    line('M100 52V164M62 181L100 164L138 181M80 166L100 162L120 166', paint.steel, 6),
    oval(100, 49, 52, 13, dark(c)),
    oval(100, 43, 52, 13, light(c)),
  ],
  bar: (c) => [
    times(3, (at) =>
      fill(`M${42 + at * 17} 82V56l4-7V37h4v12l4 7V82z`, at % 2 ? paint.amber : paint.emerald),
    ),
    posy(146, 70, 0.6),
    box(20, 88, 160, 94, c),
    times(
      3,
      (at) => box(30 + at * 49, 102, 42, 64, dark(c)) + box(33 + at * 49, 105, 36, 58, light(c)),
    ),
    box(12, 81, 176, 10, paint.walnut),
    box(18, 175, 164, 7, paint.gold),
  ],
  barrel: (c) => [
    fill('M60 40Q36 110 60 178Q100 188 140 178Q164 110 140 40z', c),
    mirrored(line('M76 44Q62 110 76 181M92 46Q88 110 92 182', dark(c), 1.5)),
    line(
      'M56 60Q100 72 144 60M50 88Q100 100 150 88M51 134Q100 146 149 134M56 160Q100 172 144 160',
      paint.steel,
      5,
    ),
    oval(100, 40, 40, 9, dark(c)),
    oval(100, 41, 35, 6, light(c)),
  ],
  rug: (c) => [
    times(21, (at) => line(`M${50 + at * 5} 14V186`, paint.ivory, 2)),
    box(46, 22, 108, 156, c),
    box(53, 29, 94, 142, paint.ivory),
    box(57, 33, 86, 134, dark(c)),
    fill('M100 48L136 100L100 152L64 100z', tint(c, 0.5)),
    fill('M100 68L122 100L100 132L78 100z', paint.navy),
    mirrored(dot(70, 47, 6, paint.amber), dot(70, 153, 6, paint.amber)),
    dot(100, 100, 8, paint.ivory),
  ],
} satisfies Record<string, Drawing>;
