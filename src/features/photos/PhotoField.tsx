import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { limits } from '@/core/limits';
import { useLatest } from '@/ui/useLatest';
import { useWorkspace } from '@/hooks/useWorkspace';
import { photoText as text } from '@/i18n/photos';
import type { ShrunkPhoto } from '@/services/photos/photos';
import {
  Button,
  Field,
  Icon,
  Inline,
  radii,
  Sheet,
  space,
  Text,
  textGrowth,
  Touchable,
  useColors,
  type Action,
  type IconName,
} from '@/ui';
import { Gallery } from './Gallery';
import { PhotoCapture } from './PhotoCapture';
import { Thumbnail } from './Thumbnail';
import { usePhotoQueue } from './usePhotoQueue';

const TILE = 76;

interface Props {
  label: string;
  value: readonly string[];
  onChange(ids: string[]): void;
  most?: number;
  /** True while chosen photos are being prepared. Saving then would leave them out. */
  onBusyChange?(busy: boolean): void;
}

/** A form's photos. They stay on this device until the form saves a record that names them. */
export function PhotoField({
  label,
  value,
  onChange,
  onBusyChange,
  most = limits.photosPerRecord,
}: Props): ReactElement {
  const { drafts } = useWorkspace();
  const { inset } = useColors();
  const form = useLatest({ value, onChange });
  /** How many photos there was room for when the camera opened. */
  const [capturing, setCapturing] = useState(0);
  const [opened, setOpened] = useState<string | null>(null);
  const [unkept, setUnkept] = useState(false);

  async function keep(photo: ShrunkPhoto): Promise<void> {
    const staged = await drafts.stage(photo);
    setUnkept(!staged.ok);
    if (staged.ok) form.current.onChange([...form.current.value, staged.value]);
    else setCapturing(0);
  }

  function change(ids: string[]): void {
    setOpened(null);
    onChange(ids);
  }

  const queue = usePhotoQueue(keep);
  const room = most - value.length - queue.waiting;
  const failure = unkept ? 'cannotStore' : queue.failure;
  const others = value.filter((id) => id !== opened);
  const busy = queue.waiting > 0;
  useEffect(() => {
    if (!busy) return;
    onBusyChange?.(true);
    return () => onBusyChange?.(false);
  }, [busy, onBusyChange]);

  return (
    <Field
      label={label}
      hint={room <= 0 && most > 1 ? text.full(most) : undefined}
      error={failure ? text.failures[failure] : undefined}
    >
      <Inline wrap align="stretch">
        {value.map((id, index) => (
          <Touchable
            key={id}
            label={text.numbered(index)}
            onPress={() => setOpened(id)}
            style={styles.photo}
          >
            <Thumbnail photoId={id} size={TILE} />
          </Touchable>
        ))}
        {Array.from({ length: queue.waiting }, (_, index) => (
          <View key={index} style={[styles.tile, { backgroundColor: inset }]}>
            <ActivityIndicator aria-label={text.preparing} />
          </View>
        ))}
        {room > 0 && (
          <>
            <AddTile icon="camera-outline" label={text.take} onPress={() => setCapturing(room)} />
            <AddTile
              icon="image-outline"
              label={text.choose}
              onPress={() => queue.addFromLibrary(room)}
            />
          </>
        )}
      </Inline>
      {capturing > 0 && (
        <PhotoCapture
          title={label}
          most={capturing}
          onPhoto={keep}
          onClose={() => setCapturing(0)}
        />
      )}
      {opened && (
        <Sheet
          title={text.numbered(value.indexOf(opened))}
          onClose={() => setOpened(null)}
          footer={
            <Inline wrap>
              <Button
                grow
                danger
                variant="secondary"
                label={text.remove}
                onPress={() => change(others)}
              />
              {opened !== value[0] && (
                <Button grow label={text.makeCover} onPress={() => change([opened, ...others])} />
              )}
            </Inline>
          }
        >
          <View style={styles.preview}>
            <Gallery photoIds={[opened]} label={label} />
          </View>
        </Sheet>
      )}
    </Field>
  );
}

function AddTile({ icon, label, onPress }: Action & { icon: IconName }): ReactElement {
  const { card, control } = useColors();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.tile, styles.add, { backgroundColor: card, borderColor: control }]}
    >
      <Icon name={icon} color="accent" />
      <Text
        variant="badge"
        color="accent"
        align="center"
        maxFontSizeMultiplier={textGrowth.control}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.control },
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  add: { gap: space.xs, padding: space.sm, minWidth: 104, borderWidth: 1, borderStyle: 'dashed' },
  preview: { height: 320 },
});
