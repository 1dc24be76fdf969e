import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { appLinkFor } from '@/core/catalogue/appLink';
import type { Label } from '@/core/labels/labels';
import { labelText } from '@/i18n/labels';
import { clippedCode } from '@/i18n/scan';
import { Card, fixedColors, space, Text } from '@/ui';

/** Black on white in both themes, so that another phone can scan it from the screen. */
export function LabelCard({
  label: { code, name, caption },
  asAppLink,
}: {
  label: Label;
  asAppLink: boolean;
}): ReactElement {
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={labelText.picture(code)} style={styles.code}>
        <QRCode value={asAppLink ? appLinkFor(code) : code} size={200} />
      </View>
      <Text variant="heading" color={fixedColors.ink} align="center">
        {name}
      </Text>
      <Text variant="strong" color={fixedColors.ink} align="center" selectable>
        {clippedCode(code)}
      </Text>
      <Text variant="meta" color={fixedColors.ink} align="center">
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, backgroundColor: fixedColors.white },
  code: { alignSelf: 'center', padding: space.lg },
});
