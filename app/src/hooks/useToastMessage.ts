import { useToast } from 'react-native-toast-notifications';

/** Shows one toast at a time. */
export function useToastMessage(): (message: string) => void {
  const toast = useToast();
  return (message) => {
    toast.hideAll();
    toast.show(message);
  };
}
