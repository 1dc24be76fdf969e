/** A stock list as a rental firm might keep it, with a place for every 25 rows. */
export function stockListCsv(count: number): string {
  const names = ['Chiavari chair', 'Round table', 'Linen napkin', 'Uplighter', 'Café lantern'];
  const rows = Array.from({ length: count }, (_, at) => {
    const shelf = Math.floor(at / 25);
    return [
      `${names[at % names.length]} ${at + 1}`,
      1 + (at % 200),
      `Range ${at % 40}`,
      `Wedding; Colour ${at % 12}`,
      `Unit ${Math.floor(shelf / 100)} / Bay ${Math.floor(shelf / 5) % 20} / Shelf ${shelf % 5}`,
      (1.5 + (at % 90)).toFixed(2),
      (12 + (at % 400)).toFixed(2),
      `S-${at + 1}`,
      'Wipe clean before packing',
      `Supplier ${at % 30}`,
    ].join(',');
  });
  const header = 'Item,Qty,Category,Tags,Location,Day rate,Cost,Barcode,Notes,Supplier';
  return [header, ...rows].join('\n');
}
