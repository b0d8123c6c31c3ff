import { createContext, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import { useColors } from '@/theme/useColors';

/** The space that scrolling content leaves below its last row, for the tab bar or the home indicator. */
export const BottomInsetContext = createContext(0);

/** The ground of every screen. It shrinks when the keyboard opens, so that nothing is hidden behind it. */
export function ScreenFrame({
  bottomInset,
  children,
}: Readonly<{ bottomInset: number; children: ReactNode }>) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColors().background }}
    >
      <BottomInsetContext value={bottomInset}>{children}</BottomInsetContext>
    </KeyboardAvoidingView>
  );
}
