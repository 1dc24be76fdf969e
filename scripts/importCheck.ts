/** Reads a spreadsheet as the app would, and prints the result without saving it. */
import '@/services/files/encodings';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { emptyCatalogue } from '@/core/data/catalogue';
import { readSpreadsheet } from '@/core/sheets/files';
import { planImport, type Step } from '@/core/sheets/plan';
import { firstChoices, readRows } from '@/core/sheets/reading';
import { describeCause, describeFileFailure, describeQuestion } from '@/i18n/sheetProblems';
import { columnText } from '@/i18n/sheets';

const ANSWERS = {
  price: { cost: 'unitCost', day: 'dayPrice', event: 'eventPrice' },
  decimal: { point: '.', comma: ',' },
  dates: { 'day-first': 'dayFirst', 'month-first': 'monthFirst' },
} as const;
type Option = keyof typeof ANSWERS;

const OPTION_FOR = { price: 'price', mark: 'decimal', order: 'dates' } as const;

const usageOf = (option: Option): string => `--${option} ${Object.keys(ANSWERS[option]).join('|')}`;
const USAGE = `Usage: npm run -s import:check -- FILE [--sheet NAME] ${Object.values(OPTION_FOR)
  .map((option) => `[${usageOf(option)}]`)
  .join(' ')}`;

function answer<Value>(choices: Record<string, Value>, given?: string): Value | undefined {
  if (given === undefined) return undefined;
  if (!Object.hasOwn(choices, given)) throw new Error(USAGE);
  return choices[given];
}

function itemOf({ values }: Step): object {
  const decimal = (amount: number | null = null): number | null => amount && amount / 100;
  return {
    title: values.title,
    quantity: values.quantity,
    category: values.category ?? null,
    tags: values.tags ?? [],
    location: values.path ?? [],
    container: values.container ?? null,
    condition: values.condition ?? 'ok',
    expiryDate: values.expiryDate ?? null,
    parLevel: values.parLevel ?? null,
    rentalPrice: decimal(values.rentalPrice),
    rentalUnit: values.rentalUnit,
    unitCost: decimal(values.unitCost),
    qrCode: values.qrCode ?? null,
    notes: values.notes ?? '',
  };
}

function print(items: object[], problems: object[]): void {
  console.log(JSON.stringify({ items, problems }, null, 2));
}

async function main(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { sheet: text, price: text, decimal: text, dates: text, help: { type: 'boolean' } },
  });
  if (options.help) return console.log(USAGE);
  if (!positionals[0] || positionals.length > 1) throw new Error(USAGE);
  const price = answer(ANSWERS.price, options.price);
  const mark = answer(ANSWERS.decimal, options.decimal);
  const order = answer(ANSWERS.dates, options.dates);

  // npm runs scripts from the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  const file = await readSpreadsheet({
    size: (await stat(path)).size,
    bytes: () => readFile(path),
  });
  if (!file.ok) throw new Error(describeFileFailure(file.failure));
  const names = file.value.map(({ grid }) => grid.name);
  const table = file.value[options.sheet === undefined ? 0 : names.indexOf(options.sheet)];
  if (!table) throw new Error(`There is no such sheet. The sheets are: ${names.join(', ')}`);
  if (names.length > 1) {
    console.error(`Read sheet "${table.grid.name}". --sheet takes any of: ${names.join(', ')}`);
  }
  if (table.passedOver.length > 0) {
    console.error(
      `Rows passed over as totals, headings, folders or notes: ${table.passedOver.join(', ')}`,
    );
  }

  const choices = firstChoices(table).map((choice) => ({ ...choice, price, mark, order }));
  const rows = readRows(table, choices);
  if (!rows.ok) {
    if (rows.failure.kind !== 'openQuestions') throw new Error(describeFileFailure(rows.failure));
    const questions = rows.failure.questions.map((question) => {
      const { title, message } = describeQuestion(question);
      const cause = `${message} ${title} Answer with ${usageOf(OPTION_FOR[question.kind])}.`;
      return { row: question.row, kind: 'question', cause };
    });
    print([], questions);
    throw new Error(questions.map(({ cause }) => cause).join('\n'));
  }

  if (!choices.some(({ target }) => target === 'quantity')) console.error(columnText.noQuantity);
  const { added, problems } = planImport(emptyCatalogue(), rows.value);
  print(
    added.map(itemOf),
    problems.flatMap(({ row, title, causes }) =>
      causes.map((cause) => ({ row, title, kind: cause.kind, cause: describeCause(cause) })),
    ),
  );
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
