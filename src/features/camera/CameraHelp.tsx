import { useState, type ReactElement } from 'react';
import { cameraText as text } from '@/i18n/camera';
import { common } from '@/i18n/common';
import { openSettings } from '@/services/device/settings';
import { Empty, Notice, Scroll } from '@/ui';
import type { CameraAccess } from './useCamera';

interface Props {
  camera: CameraAccess;
  /** What the camera is for here, and how to do without it. */
  need: { why: string; otherwise: string };
  compact?: boolean;
}

/** Stands where the picture would be, until the camera is allowed and working. */
export function CameraHelp({ camera: { state, ask }, need, compact }: Props): ReactElement | null {
  const [needsSteps, setNeedsSteps] = useState(false);
  if (state === 'checking' || state === 'allowed') return null;

  const retry = { label: common.retry, onPress: ask };
  const settings = {
    label: text.openSettings,
    onPress: async () => setNeedsSteps(!(await openSettings())),
  };
  const { reason, ...help } = {
    unasked: {
      title: text.askTitle,
      reason: need.why,
      actions: [{ label: text.allow, onPress: ask }],
    },
    denied: { title: text.deniedTitle, reason: need.why, actions: [settings, retry] },
    broken: { title: text.brokenTitle, reason: text.broken, actions: [retry] },
  }[state];
  const Help = compact ? Notice : Empty;

  return (
    <Scroll>
      {needsSteps && <Notice message={text.browserSteps} />}
      <Help
        {...help}
        message={`${reason} ${need.otherwise}`}
        icon={state === 'unasked' ? 'camera-outline' : 'camera-off-outline'}
        tone={state === 'unasked' ? 'accent' : 'amber'}
      />
    </Scroll>
  );
}
