import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tick for a key or a save. Many tablets have no motor, and that is no fault. */
export function tapFeedback(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
