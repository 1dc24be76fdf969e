import { createElement, useEffect, useEffectEvent, type ReactElement } from 'react';
import type { ModalProps } from 'react-native';

/** React Native's own stand-in never tells that it has appeared. */
export default function Modal({ visible = true, ...props }: ModalProps): ReactElement | null {
  const appear = useEffectEvent(() => props.onShow?.(undefined as never));
  useEffect(() => {
    if (visible) appear();
  }, [visible]);
  return visible ? createElement('Modal', props) : null;
}
