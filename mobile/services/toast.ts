import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

const SHOWN_MS = 4000;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useToastMessage = create<{ message: string | null }>(() => ({ message: null }));

export function dismissToast(): void {
  useToastMessage.setState({ message: null });
}

/** Shows a short message for a few seconds, on whichever screen is in front. */
export function showToast(message: string): void {
  useToastMessage.setState({ message });
  // VoiceOver has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(timer);
  timer = setTimeout(dismissToast, SHOWN_MS);
}
