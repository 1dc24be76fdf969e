import { useState } from 'react';
import { blankForm, type ItemForm } from '@/core/items/form';
import {
  fillBlanks,
  unreviewed,
  type Proposed,
  type SuggestedField,
  type Suggestion,
} from '@/core/items/suggestion';
import { proposalText } from '@/i18n/itemEditor';
import { useToast, type Form } from '@/ui';

interface SuggestionReview {
  /** The highlighted fields. The form cannot be saved while there are any. */
  pending: SuggestedField[];
  offer(suggestion: Suggestion): void;
  accept(): void;
  discard(): void;
}

export function useSuggestion(form: Form<ItemForm>): SuggestionReview {
  const toast = useToast();
  const [proposed, setProposed] = useState<Proposed>({});
  const pending = unreviewed(form.values, proposed);

  function settle(patch: Partial<ItemForm>): void {
    form.set(patch);
    setProposed({});
  }

  return {
    pending,
    offer(suggestion) {
      const filled = fillBlanks(form.values, suggestion);
      if (Object.keys(filled).length === 0) toast(proposalText.nothingBlank(suggestion.title));
      form.set(filled);
      setProposed({ ...proposed, ...filled });
    },
    accept: () => settle({ aiSuggested: true }),
    discard: () => settle(Object.fromEntries(pending.map((field) => [field, blankForm()[field]]))),
  };
}
