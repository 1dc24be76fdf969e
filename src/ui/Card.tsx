import {
  Children,
  createContext,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button, type Action } from './Button';
import { Column, Inline } from './layout';
import { stylePer } from './paint';
import { Text } from './Text';
import { radii, space, useColors, type Colors } from './theme';
import { Touchable } from './Touchable';

type CardProps = { children: ReactNode; style?: StyleProp<ViewStyle> } & (
  { onPress(): void; label: string } | { onPress?: undefined; label?: undefined }
);

const surface = stylePer(({ card, outline }: Colors) => ({
  backgroundColor: card,
  borderColor: outline,
  borderWidth: 1,
  borderRadius: radii.card,
}));

export function useCardSurface(): ViewStyle {
  return surface(useColors());
}

export function Card({ children, style, onPress, label }: CardProps): ReactElement {
  const look = [useCardSurface(), styles.card, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: Action;
}): ReactElement {
  return (
    <Inline>
      <Text variant="label" role="heading" aria-level={2} grow>
        {title}
      </Text>
      {action && <Button {...action} variant="text" compact style={styles.headingAction} />}
    </Inline>
  );
}

/** Rows drop their own outline where something around them draws one. */
export const FlatRows = createContext(false);

interface GroupProps {
  title?: string;
  action?: Action;
  note?: string;
  children: ReactNode;
}

/** One card of rows or facts, divided by hairlines. */
export function Group({ title, action, note, children }: GroupProps): ReactElement {
  return (
    <Column gap="sm">
      {title ? <SectionHeading title={title} action={action} /> : null}
      <View style={[useCardSurface(), styles.group]}>
        <FlatRows value>
          {Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))}
        </FlatRows>
      </View>
      {note ? <Text variant="meta">{note}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.md },
  group: { overflow: 'hidden' },
  headingAction: { marginVertical: -space.sm, marginRight: -space.md },
});
