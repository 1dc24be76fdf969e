import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { textGrowth } from './theme';

/** The least width, measured in text of the usual size, in which a row's parts fit side by side. */
const ROOMY = 290;

const LargeText = createContext(false);

export function LargeTextProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, textGrowth.content);
  return <LargeText value={width / scale < ROOMY}>{children}</LargeText>;
}

/** Whether the system's text size is large for this screen. */
export function useLargeText(): boolean {
  return use(LargeText);
}
