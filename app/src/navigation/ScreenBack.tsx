import { useNavigation } from '@react-navigation/native';
import { useBackStep } from '../hooks/useBackStep';

/** The device's Back leaves this screen, but never the app. Drawn before the screen, so that its own steps come first. */
export function ScreenBack(): null {
  const navigation = useNavigation();
  useBackStep(() => navigation.canGoBack() && navigation.goBack());
  return null;
}
