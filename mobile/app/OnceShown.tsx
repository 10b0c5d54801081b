import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/** For a screen that an address puts under another: it loads nothing unless the user goes back to it. */
export function OnceShown({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const [shown, setShown] = useState(focused);
  if (focused && !shown) setShown(true);
  return shown && children;
}
