import { useEffectEvent, useLayoutEffect } from 'react';
import type { TextInputProps } from 'react-native';

/** Keys go to the pad unless a field or a dialog has them. Enter on a focused button presses that button. */
export function useHardwareKeys(onKey: (keyName: string) => void): TextInputProps | null {
  const handle = useEffectEvent((event: KeyboardEvent) => {
    const taken = `input, textarea, [role=dialog]${event.key === 'Enter' ? ', button' : ''}`;
    if (!event.ctrlKey && !event.metaKey && !(event.target as Element).closest(taken)) onKey(event.key);
  });
  // With the drawing, or a key that is pressed just after the pad appears would be lost.
  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => handle(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
  return null;
}
