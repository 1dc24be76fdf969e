import { useState, type ReactElement } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import { useStoredFile } from '@/hooks/useStoredFile';
import { reviewText as text } from '@/i18n/receipts';
import { contentColumn, radii, Row, sizes } from '@/ui';
import { FullScreen } from '../photos/FullScreen';

function measure(uri: string): Promise<{ uri: string; aspectRatio: number }> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject),
  );
}

/** A receipt is long and narrow, so it opens at full width and scrolls. */
export function ReceiptPhoto({ path }: { path: string }): ReactElement | null {
  const photo = useStoredFile(path, measure);
  const [enlarged, setEnlarged] = useState(false);
  if (!photo) return null;
  const { uri, aspectRatio } = photo;
  return (
    <>
      <Row
        leading={<Image source={{ uri }} aria-hidden style={styles.thumbnail} />}
        title={text.photo}
        meta={text.enlarge}
        onPress={() => setEnlarged(true)}
      />
      {enlarged && (
        <FullScreen title={text.photo} onClose={() => setEnlarged(false)}>
          <ScrollView tabIndex={0} contentContainerStyle={contentColumn}>
            <Image
              source={{ uri }}
              accessibilityLabel={text.photo}
              style={{ width: '100%', aspectRatio }}
            />
          </ScrollView>
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.control },
});
