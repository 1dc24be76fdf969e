import type { ReactElement } from 'react';
import { Button } from '@/ui';
import { ButtonPair } from '../ButtonPair';
import { useSession } from '../SessionScope';
import { useSessionActions } from './useSessionActions';

/** The pinned buttons, which follow the session from its plan to its close. */
export function NextSteps(): ReactElement {
  const { status } = useSession();
  const { totals, likelyMode, scan, planItem, close, reopen } = useSessionActions();
  if (status === 'closed') return <Button {...reopen} variant="secondary" />;
  if (totals.stillOut > 0) {
    return <ButtonPair actions={[scan.lend, scan.return]} main={scan[likelyMode]} />;
  }
  if (totals.qtyOut > 0) return <ButtonPair actions={[scan.lend, close]} />;
  if (status === 'upcoming') return <ButtonPair actions={[scan.lend, planItem]} />;
  return <Button {...scan.lend} icon="qrcode-scan" />;
}
