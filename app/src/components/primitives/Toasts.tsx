import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import ToastContainer from 'react-native-toast-notifications';
import { ToasterContext, type Toaster } from '../../hooks/useToasts';
import { DURATIONS, TOAST_STAYS_MS } from '../../theme/motion';
import { Txt } from './Txt';

const CLEAR_OF_THE_TABS = 96;

interface ToastsProps {
  children: ReactNode;
}

/**
 * The library always draws two strips as deep as the safe areas, which take the taps meant for what lies under them.
 * Its provider gives no way to stop that, so its container is drawn here, in a layer that no touch reaches.
 */
export function Toasts({ children }: ToastsProps): ReactElement {
  const container = useRef<ToastContainer>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      show(message) {
        container.current?.hideAll();
        container.current?.show(message);
      },
      clear: () => container.current?.hideAll(),
    }),
    [],
  );
  return (
    <ToasterContext value={toaster}>
      {children}
      <View id="toasts" className="absolute inset-0" style={{ pointerEvents: 'none' }}>
        <ToastContainer
          ref={container}
          duration={TOAST_STAYS_MS}
          animationDuration={useReducedMotion() ? 0 : DURATIONS.toast}
          offsetBottom={CLEAR_OF_THE_TABS}
          swipeEnabled={false}
          renderToast={({ message }) => (
            <View role="status" aria-live="polite" className="mx-4 max-w-form rounded-row bg-ink px-6 py-4">
              <Txt variant="label" tone="onaction">
                {message}
              </Txt>
            </View>
          )}
        />
      </View>
    </ToasterContext>
  );
}
