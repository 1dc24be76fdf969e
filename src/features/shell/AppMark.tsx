import type { ReactElement } from 'react';
import { Image } from 'react-native';

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      aria-hidden
      alt=""
      source={require('../../../assets/icon-rounded.png')}
      style={{ width: size, height: size }}
    />
  );
}
