import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TICK_MS, type Sightings } from '@/core/scan/sightings';
import { Lens } from '@/services/camera/Lens';
import { fixedColors, Inline, space } from '@/ui';
import { TorchButton, VeiledText } from '../camera/overPicture';

interface Props {
  hint: string;
  paused: boolean;
  sightings: Sightings;
  onCode(code: string): void;
  onBroken(): void;
}

/** The live picture, behind whatever its parent holds. */
export function Viewfinder({ hint, paused, sightings, onCode, onBroken }: Props): ReactElement {
  const [ready, setReady] = useState(false);
  const [lit, setLit] = useState(false);

  function sight(code: string): void {
    if (paused) sightings.hold(code);
    else if (sightings.isNew(code)) onCode(code);
  }

  useEffect(() => {
    if (!ready) return;
    const timer = setInterval(sightings.tick, TICK_MS);
    return () => clearInterval(timer);
  }, [ready, sightings]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <Lens lit={lit} onSight={sight} onReady={() => setReady(true)} onBroken={onBroken} />
      <View style={styles.target} />
      <Inline justify="space-between" style={styles.top}>
        <VeiledText>{hint}</VeiledText>
        <TorchButton lit={lit} onChange={setLit} />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center', paddingTop: space.xxl },
  target: {
    height: '60%',
    maxHeight: 240,
    aspectRatio: 1,
    borderWidth: 3,
    borderRadius: space.xl,
    borderColor: fixedColors.white,
  },
  top: { position: 'absolute', top: space.sm, left: space.md, right: space.md },
});
