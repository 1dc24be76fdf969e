import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cleanCode } from '@/core/catalogue/codeKey';
import { limits } from '@/core/limits';
import { watchSightings } from '@/core/scan/sightings';
import { codeText, scanText } from '@/i18n/scan';
import { buzz } from '@/services/device/haptics';
import { KeyboardScanner } from '@/services/scanner/KeyboardScanner';
import { contentColumn, fixedColors, space, useColors } from '@/ui';
import { CameraHelp } from '../camera/CameraHelp';
import { useCamera } from '../camera/useCamera';
import { ScanBanner, type ScanFeedback } from './ScanBanner';
import { TypedCode } from './TypedCode';
import { Viewfinder } from './Viewfinder';

export type { ScanFeedback };

const signals = {
  green: { buzz: 'success', shownMs: 5_000 },
  amber: { buzz: 'warning', shownMs: 12_000 },
  red: { buzz: 'error', shownMs: 12_000 },
} as const;

const TOO_LONG: ScanFeedback = { tone: 'red', message: codeText.tooLong };

interface Props {
  hint: string;
  /** Called once for each code, however it came. A tone alone is felt, and not shown. */
  onCode(code: string): ScanFeedback | ScanFeedback['tone'];
  /** Set while a sheet or a question lies over the scanner. */
  paused?: boolean;
  /** Fills the room under the camera: a `List` or a `Scroll`. */
  children?: ReactNode;
}

/** The camera, typed entry and hardware scanners as one source of codes. It fills its parent. */
export function ScanSurface({ hint, onCode, paused = false, children }: Props): ReactElement {
  const camera = useCamera();
  const { page } = useColors();
  const focused = useIsFocused();
  // Kept while the screen is covered, so a label still in view is not scanned again on return.
  const [sightings] = useState(watchSightings);
  const [last, setLast] = useState<{ serial: number; feedback: ScanFeedback | null }>({
    serial: 0,
    feedback: null,
  });
  const live = camera.state === 'allowed' || camera.state === 'checking';
  const shared = children !== undefined;
  // Once a sheet has taken the matter up, the offer is out of date.
  if (paused && last.feedback?.action) setLast({ ...last, feedback: null });

  useEffect(() => {
    if (!last.feedback) return;
    const { shownMs } = signals[last.feedback.tone];
    const timer = setTimeout(() => setLast({ ...last, feedback: null }), shownMs);
    return () => clearTimeout(timer);
  }, [last]);

  function receive(text: string): void {
    const code = cleanCode(text);
    if (!code) return;
    const answer = code.length > limits.codeLength ? TOO_LONG : onCode(code);
    const [tone, feedback] = typeof answer === 'string' ? [answer, null] : [answer.tone, answer];
    buzz(signals[tone].buzz);
    setLast(({ serial }) => ({ serial: serial + 1, feedback }));
  }

  return (
    <View style={styles.fill}>
      <View
        style={[
          styles.stage,
          !shared && styles.fill,
          shared && (live ? styles.strip : styles.help),
          live && styles.dark,
        ]}
      >
        {camera.state === 'allowed' && focused && (
          <Viewfinder
            hint={hint}
            paused={paused}
            sightings={sightings}
            onCode={receive}
            onBroken={camera.onBroken}
          />
        )}
        <CameraHelp camera={camera} need={scanText.need} compact={shared} />
        {last.feedback && (
          <View style={[styles.over, shared && !live && { top: 0, backgroundColor: page }]}>
            <View style={styles.feedback}>
              <ScanBanner key={last.serial} {...last.feedback} />
            </View>
          </View>
        )}
      </View>
      <TypedCode onCode={receive} />
      {shared && <View style={styles.below}>{children}</View>}
      {focused && !paused && <KeyboardScanner onCode={receive} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { justifyContent: 'flex-end', overflow: 'hidden' },
  strip: { flex: 2, maxHeight: 300 },
  help: { maxHeight: '50%' },
  dark: { backgroundColor: fixedColors.black },
  over: { position: 'absolute', left: 0, right: 0, bottom: 0, justifyContent: 'center' },
  feedback: { ...contentColumn, paddingHorizontal: space.lg, paddingBottom: space.sm },
  below: { flex: 3 },
});
