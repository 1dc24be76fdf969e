const KB = 1024;
const MB = 1024 * KB;

/** The app and the server refuse the same things, so nothing queued is refused for its size. */
export const limits = {
  nameLength: 120,
  notesLength: 10_000,
  noteManualLength: 50_000,
  stepLength: 2_000,
  codeLength: 512,
  labelsPerPrint: 5_000,
  quantity: 1_000_000,
  /** In hundredths. */
  amount: 10_000_000_000,
  /** A unit, a bay and a shelf. */
  locationLevels: 3,
  tagsPerItem: 100,
  photosPerRecord: 30,
  manualsPerRecord: 50,
  stepsPerTutorial: 100,
  linksPerRecord: 500,
  /** Characters of JSON. At three bytes each, a record still fits one storage entry. */
  recordLength: 300_000,
  changesPerPush: 5_000,
  pushBytes: 16 * MB,
  fileBytes: 50 * MB,
  uploadAttempts: 5,
  assistPhotoBytes: 20 * MB,
  aiTimeoutMs: 20_000,
  linesPerReceipt: 200,
  importRows: 100_000,
  importColumns: 200,
  /** What a workbook may unpack to. */
  unpackedBytes: 250 * MB,
} as const;
