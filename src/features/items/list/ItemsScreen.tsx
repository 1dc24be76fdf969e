import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { common } from '@/i18n/common';
import { deletedItemsText, itemListText as text } from '@/i18n/itemList';
import { itemText } from '@/i18n/items';
import { Button, Column, Empty, space, type Action, type IconName } from '@/ui';
import { ItemBrowser } from './ItemBrowser';

export function ItemsScreen(): ReactElement {
  const router = useRouter();
  const link = (label: string, icon: IconName, href: Href): Action => ({
    label,
    icon,
    onPress: () => router.push(href),
  });
  const add = link(itemText.add, 'plus', '/item/new');
  const receipt = link(text.importReceipt, 'receipt-text-outline', '/receipt');
  const sheet = link(text.importSheet, 'table-arrow-left', '/import');

  return (
    <ItemBrowser
      title={text.title}
      menu={[
        receipt,
        sheet,
        link(text.exportSheet, 'table-arrow-right', '/export'),
        link(deletedItemsText.title, 'delete-restore', '/deleted'),
      ]}
      footer={() => <Button {...add} />}
      empty={
        <Column justify="center" style={{ flexGrow: 1 }}>
          <View>
            <Empty
              icon="package-variant-closed"
              title={text.emptyTitle}
              message={text.emptyMessage}
              actions={[add, receipt, link(common.scan, 'line-scan', '/scan')]}
            />
            <Button
              {...sheet}
              compact
              variant="text"
              style={{ alignSelf: 'center', marginTop: -space.lg }}
            />
          </View>
        </Column>
      }
    />
  );
}
