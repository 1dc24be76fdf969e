import { useRouter } from 'expo-router';
import { planContainer } from '@/core/lending/lend';
import { closeSession, reopenSession } from '@/core/lending/lifecycle';
import { totalsOf, type LineCounts } from '@/core/lending/lines';
import { proposalsFor } from '@/core/lending/proposals';
import { likelyMode, type ScanMode } from '@/core/lending/scan';
import { extendText, sessionText as text } from '@/i18n/lending';
import { proposalText } from '@/i18n/lendingBill';
import { useConfirm, useToast, type Action } from '@/ui';
import { useDocumentActions } from '../documents/useDocumentActions';
import { scanHref } from '../links';
import { useSession } from '../SessionScope';
import { ExtendSheet } from '../sheets/ExtendSheet';
import { ItemThenSheet, KitPicker } from '../sheets/pickers';
import { PlanSheet } from '../sheets/PlanSheet';
import { useLedger } from '../useLedger';

interface SessionActions extends Record<
  'planItem' | 'planKit' | 'extend' | 'close' | 'reopen',
  Action
> {
  totals: LineCounts;
  likelyMode: ScanMode;
  scan: Record<ScanMode, Action>;
  menu: Action[];
}

export function useSessionActions(): SessionActions {
  const router = useRouter();
  const toast = useToast();
  const confirm = useConfirm();
  const { db, session, sessionId, now, status, openSheet } = useSession();
  const { attempt } = useLedger();
  const documents = useDocumentActions('handOver', 'statement');
  const totals = totalsOf(db, sessionId);
  const isBooking = status === 'upcoming' && totals.qtyOut === 0;
  const scanTo = (mode: ScanMode) => (): void => router.push(scanHref(sessionId, mode));

  const edit: Action = {
    label: text.edit,
    icon: 'pencil-outline',
    onPress: () => router.push(`/session/${sessionId}/edit`),
  };
  const extend: Action = {
    label: extendText.title,
    icon: 'calendar-arrow-right',
    onPress: () => openSheet(<ExtendSheet />),
  };
  const planItem: Action = {
    label: text.planItem,
    icon: 'playlist-plus',
    onPress: () => openSheet(<ItemThenSheet sheetFor={(item) => <PlanSheet item={item} />} />),
  };
  const planKit: Action = {
    label: text.planKit,
    icon: 'package-variant-closed',
    onPress: () =>
      openSheet(
        <KitPicker onPick={({ id }) => attempt(planContainer, { sessionId, containerId: id })} />,
      ),
  };
  const reopen: Action = {
    label: text.reopen,
    icon: 'lock-open-variant-outline',
    onPress: () => attempt(reopenSession, { sessionId }),
  };
  const close: Action = {
    label: isBooking ? text.cancelBooking : text.close,
    icon: isBooking ? 'calendar-remove-outline' : 'check-circle-outline',
    danger: isBooking,
    async onPress() {
      const unbilled = totals.stillOut === 0 && proposalsFor(db, session, now).length > 0;
      if (unbilled && !(await confirm(proposalText.closeAnyway))) return;
      if (!attempt(closeSession, { sessionId }).ok) return;
      toast(isBooking ? text.cancelledToast : text.closedToast, { undo: reopen.onPress });
    },
  };

  return {
    totals,
    likelyMode: likelyMode(db, session, now),
    scan: {
      lend: { label: text.scanToLend, onPress: scanTo('lend') },
      return: { label: text.scanToReturn, onPress: scanTo('return') },
    },
    planItem,
    planKit,
    extend,
    close,
    reopen,
    menu:
      status === 'closed' ? [...documents, reopen] : [edit, planItem, planKit, ...documents, close],
  };
}
