import type { CommonFailure } from '@/core/data/transaction';
import type { ExtendFailure } from '@/core/lending/extend';
import type { LendFailure } from '@/core/lending/lend';
import type { CloseFailure, EditFailure } from '@/core/lending/lifecycle';
import type { AmountFailure } from '@/core/lending/money';
import type { RecoverFailure, ReturnFailure } from '@/core/lending/takeBack';
import { formatMoney } from '@/core/numbers';
import { describeFailure } from '@/i18n/common';
import { lendingFailures as text } from '@/i18n/lending';

export type LendingFailure =
  | CommonFailure
  | LendFailure
  | ReturnFailure
  | RecoverFailure
  | ExtendFailure
  | AmountFailure
  | CloseFailure
  | EditFailure;

export function explain(failure: LendingFailure): string {
  switch (failure.kind) {
    case 'notAvailable':
      return text.notAvailable(failure.available);
    case 'notOut':
    case 'unitsStillOut':
      return text[failure.kind](failure.out);
    case 'notLost':
      return text.notLost(failure.lost);
    case 'amountTooLarge':
      return text.amountTooLarge[failure.of](formatMoney(failure.most));
    case 'forbidden':
    case 'invalid':
    case 'notFound':
      return describeFailure(failure);
    default:
      return text.plain[failure.kind];
  }
}
