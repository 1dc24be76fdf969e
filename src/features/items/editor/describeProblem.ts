import type { FieldProblem } from '@/core/items/form';
import { describeCodeFailure } from '@/features/scan/describeCodeFailure';
import { describeFailure, fieldText } from '@/i18n/common';
import { editorText, quantityText } from '@/i18n/itemEditor';

export function describeProblem(field: string, problem: FieldProblem): string {
  switch (problem.kind) {
    case 'required':
      return field === 'title' ? editorText.titleRequired : editorText.wholeNumber;
    case 'quantityNotChosen':
      return quantityText.blocked;
    case 'fewerThanOut':
      return quantityText.fewerThanOut(problem.out);
    case 'tooLong':
      return fieldText.tooLong(problem.most);
    case 'tooMany':
      return editorText.tooMany(problem.most);
    case 'codeTooLong':
    case 'duplicateCode':
      return describeCodeFailure(problem);
    default: {
      const isCount = field === 'quantity' || field === 'parLevel';
      return isCount && problem.kind === 'tooManyDecimals'
        ? editorText.wholeNumber
        : describeFailure(problem);
    }
  }
}
