import { useToast } from '@/ui';
import type { ScanFeedback } from './ScanBanner';

/** For what was done by a tap, which the scanner's banner does not hear of. */
export function useFeedbackToast(): (feedback: ScanFeedback) => void {
  const toast = useToast();
  return ({ tone, message }) => toast(message, { error: tone === 'red' });
}
