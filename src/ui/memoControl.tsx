import { memo, useCallback, type FunctionComponent, type ReactElement } from 'react';
import { useLatest } from './useLatest';

/** Like `memo`, but a new `onPress` alone does not draw the control again. */
export function memoControl<Props extends { onPress?(): void }>(
  control: (props: Props) => ReactElement,
): (props: Props) => ReactElement {
  const Control: FunctionComponent<Props> = memo(control);
  return function WithLatestPress(props) {
    const latest = useLatest(props.onPress);
    const onPress = useCallback(() => latest.current?.(), [latest]);
    return <Control {...props} onPress={props.onPress && onPress} />;
  };
}
