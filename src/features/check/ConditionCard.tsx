import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { setCondition } from '@/core/catalogue/condition';
import { condition as conditionField } from '@/core/records/fields';
import type { Condition, Item } from '@/core/records/registry';
import { ConditionBadge, conditionTones } from '@/features/items/ConditionBadge';
import { Thumbnail } from '@/features/photos/Thumbnail';
import { PlacePill } from '@/features/places/PlacePill';
import { useRun } from '@/hooks/useWorkspace';
import { conditionCheckText as text } from '@/i18n/check';
import { conditionNames } from '@/i18n/items';
import {
  Group,
  Inline,
  Row,
  sizes,
  space,
  Text,
  textGrowth,
  tones,
  Touchable,
  useColors,
  useLargeText,
  useToast,
} from '@/ui';

/** An item with the four conditions under it, so that a round of checks takes one tap each. */
export function ConditionCard({ item }: { item: Item }): ReactElement {
  const router = useRouter();
  const run = useRun();
  const toast = useToast();
  const colors = useColors();
  const largeText = useLargeText();

  function mark(condition: Condition): void {
    run(setCondition, { itemId: item.id, condition });
    if (condition === item.condition) return;
    toast(text.marked(item.title, conditionNames[condition]), {
      undo: () => run(setCondition, { itemId: item.id, condition: item.condition }),
    });
  }

  return (
    <Group>
      <Row
        title={item.title}
        leading={<Thumbnail photoId={item.photoIds[0]} size={sizes.glyph} />}
        onPress={() => router.push(`/item/${item.id}`)}
      >
        <Inline gap="xs" wrap>
          <PlacePill placement={item} />
          {item.condition !== 'ok' && <ConditionBadge item={item} />}
        </Inline>
      </Row>
      <View role="radiogroup" aria-label={text.conditionOf(item.title)} style={styles.choices}>
        {conditionField.options.map((condition) => {
          const chosen = condition === item.condition;
          const { ink, wash } = tones[conditionTones[condition]];
          return (
            <Touchable
              key={condition}
              role="radio"
              aria-checked={chosen}
              label={conditionNames[condition]}
              onPress={() => mark(condition)}
              style={[
                styles.choice,
                largeText && styles.half,
                chosen && { backgroundColor: colors[wash], borderColor: colors[ink] },
              ]}
            >
              <Text
                variant={chosen ? 'metaStrong' : 'meta'}
                color={chosen ? ink : 'quiet'}
                maxFontSizeMultiplier={textGrowth.control}
              >
                {conditionNames[condition]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    minWidth: '24%',
    paddingHorizontal: space.xs,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  half: { minWidth: '50%' },
});
