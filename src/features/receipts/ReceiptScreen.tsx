import { useState, type ReactElement } from 'react';
import { useStoreSelector, useWorkspace } from '@/hooks/useWorkspace';
import { assistText } from '@/i18n/assist';
import { common } from '@/i18n/common';
import { receiptText as text } from '@/i18n/receipts';
import { awaitsReview, selectReceipts, type Receipt } from '@/store/media/receipts';
import { Empty, Loading } from '@/ui';
import { NotFound } from '../shell/NotFound';
import { Screen } from '../shell/Screen';
import { useGoBack } from '../shell/useGoBack';
import { ReceiptReview } from './ReceiptReview';
import { useDiscard } from './useDiscard';

/** One receipt, from waiting for the server to its review. */
export function ReceiptScreen({ id }: { id: string }): ReactElement {
  const { jobs } = useWorkspace();
  const goBack = useGoBack('/receipt');
  const discard = useDiscard(id);
  const receipt = useStoreSelector(selectReceipts).find((each) => each.id === id);
  // Held as it was when the table opened, so that a late answer never replaces what was typed.
  const [inReview, setInReview] = useState<Receipt>();
  if (!inReview && receipt && awaitsReview(receipt)) setInReview(receipt);

  function retry(): void {
    void jobs.retry(id);
    setInReview(undefined);
  }

  if (inReview) return <ReceiptReview receipt={inReview} onRetry={retry} />;
  if (!receipt) return <NotFound what={text.noun} back="/receipt" />;

  const offline = receipt.state === 'offline';
  return (
    <Screen title={text.title} back="/receipt" menu={[discard]}>
      {receipt.state === 'reading' ? (
        <Loading label={text.states.reading} />
      ) : (
        <Empty
          icon="cloud-clock-outline"
          tone="amber"
          title={offline ? text.states.offline : assistText.noSuggestions}
          message={offline ? text.kept : text.delayed}
          actions={[
            { label: common.done, onPress: goBack },
            { label: text.fillIn, onPress: () => setInReview(receipt) },
          ]}
        />
      )}
    </Screen>
  );
}
