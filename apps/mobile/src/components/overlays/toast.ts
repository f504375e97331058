import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface Toast {
  message: string;
  onRetry?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows and announces `message`, replacing the current toast. */
export function showToast(message: string, onRetry?: () => void): void {
  useToast.setState({ toast: { message, onRetry } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
