import type { ReactElement } from 'react';
import type { SessionStatus } from '@/core/lending/sessions';
import { statusNames } from '@/i18n/lending';
import { Badge, type IconName, type Tone } from '@/ui';

export const statusLooks: Record<SessionStatus, { icon: IconName; tone: Tone }> = {
  overdue: { icon: 'clock-alert-outline', tone: 'red' },
  open: { icon: 'truck-outline', tone: 'accent' },
  upcoming: { icon: 'calendar-outline', tone: 'neutral' },
  closed: { icon: 'check', tone: 'green' },
};

export function StatusBadge({ status }: { status: SessionStatus }): ReactElement {
  return <Badge label={statusNames[status]} {...statusLooks[status]} />;
}
