import { useToast } from 'react-native-toast-notifications';

interface Toasts {
  /** Replaces any toast that is showing. */
  show(message: string): void;
  /** Keeps its identity from one render to the next. */
  clear(): void;
}

export function useToasts(): Toasts {
  const { show, hideAll } = useToast();
  return {
    show(message) {
      hideAll();
      show(message);
    },
    clear: hideAll,
  };
}
