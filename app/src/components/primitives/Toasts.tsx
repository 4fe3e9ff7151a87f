import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ToastProvider } from 'react-native-toast-notifications';
import { Txt } from './Txt';

const CLEAR_OF_THE_TABS = 112;

interface ToastsProps {
  children: ReactNode;
}

export function Toasts({ children }: ToastsProps): ReactElement {
  return (
    <ToastProvider
      duration={2500}
      animationDuration={useReducedMotion() ? 0 : 200}
      offsetBottom={CLEAR_OF_THE_TABS}
      swipeEnabled={false}
      renderToast={({ message }) => (
        <View
          role="status"
          aria-live="polite"
          pointerEvents="none"
          className="mx-4 max-w-form rounded-row bg-ink px-6 py-4"
        >
          <Txt variant="label" tone="onaction">
            {message}
          </Txt>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}
