import type { SessionTerms } from '@/core/lending/lifecycle';
import { parseTaxRate, plainTaxRate } from '@/core/numbers';
import { borrowSession } from '@/core/records/lending';
import { rules, useForm, type Form } from '@/ui';

type Terms = Required<SessionTerms>;
export type TermsForm = Form<Omit<Terms, 'taxRate'> & { taxRate: string }, Terms>;

export function useTermsForm(terms: Terms): TermsForm {
  const { borrowerName, contactNote, startAt, dueAt, isRental, taxRate } = terms;
  return useForm(
    { borrowerName, contactNote, startAt, dueAt, isRental, taxRate: plainTaxRate(taxRate) },
    {
      borrowerName: rules.schema(borrowSession.fields.borrowerName),
      contactNote: rules.schema(borrowSession.fields.contactNote),
      taxRate: rules.number(parseTaxRate),
    },
  );
}
