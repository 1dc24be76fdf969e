import { nameOf, type CodeFailure } from '@/core/catalogue/codes';
import type { CommonFailure } from '@/core/data/transaction';
import { describeFailure } from '@/i18n/common';
import { codeText } from '@/i18n/scan';

export function describeCodeFailure(failure: CodeFailure | CommonFailure): string {
  if (failure.kind === 'codeTooLong') return codeText.tooLong;
  if (failure.kind !== 'duplicateCode') return describeFailure(failure);
  return codeText.duplicate(failure.holder.type, nameOf(failure.holder));
}
