import '@/services/files/encodings';
import { emptyCatalogue, listLive, type Catalogue } from '@/core/data/catalogue';
import { readSpreadsheet } from '@/core/sheets/files';
import { planImport, type Plan } from '@/core/sheets/plan';
import type { ColumnChoice } from '@/core/sheets/questions';
import { firstChoices, readRows } from '@/core/sheets/reading';
import { carryOutImport, type Imported, type Runner } from '@/core/sheets/run';
import { valuesOf, type ItemValues } from '@/core/sheets/values';
import { unwrap, type Phone } from './crew';

type Content = string | Uint8Array;
type Answers = Omit<ColumnChoice, 'target'>;

export function openFile(content: Content): ReturnType<typeof readSpreadsheet> {
  const bytes = Uint8Array.from(Buffer.from(content));
  return readSpreadsheet({ size: bytes.length, bytes: async () => bytes });
}

export async function rowsIn(
  content: Content,
  answers?: Answers,
): Promise<ReturnType<typeof readRows>> {
  const [table] = unwrap(await openFile(content));
  return readRows(
    table,
    firstChoices(table).map((choice) => ({ ...choice, ...answers })),
  );
}

export async function planOf(
  content: Content,
  db = emptyCatalogue(),
  answers?: Answers,
): Promise<Plan> {
  return planImport(db, unwrap(await rowsIn(content, answers)));
}

/** The items of a file that has to be free of problems. */
export async function itemsOf(content: Content, answers?: Answers): Promise<Partial<ItemValues>[]> {
  const { added, problems } = await planOf(content, emptyCatalogue(), answers);
  if (problems.length > 0) throw new Error(JSON.stringify(problems));
  return added.map(({ values }) => values);
}

export function runnerOn({ run }: Phone): Runner {
  return { run, onProgress() {} };
}

export async function importOn(phone: Phone, content: Content): Promise<Imported> {
  return carryOutImport(runnerOn(phone), await planOf(content, phone.db));
}

export function catalogueValues(db: Catalogue): ItemValues[] {
  return listLive(db, 'item').map((item) => valuesOf(db, item));
}
