import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext, type ShowToast, type ToastOptions } from '../../contexts/ToastContext';

const GLANCE_MS = 3_500;
const READ_AND_ACT_MS = 8_000;

export interface ShownToast extends ToastOptions {
  message: string;
  dismiss: () => void;
  /** The height of the footer that it must stay above. */
  floor: number;
}

export const ShownToastContext = createContext<ShownToast | null>(null);
export const ToastFloorContext = createContext<(floor: number) => void>(() => undefined);

/** Holds the latest message for as long as it takes to read. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Omit<ShownToast, 'floor'> | null>(null);
  const [floor, setFloor] = useState(0);

  const show = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options, dismiss: () => setToast(null) });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const brief = !toast.action && (toast.tone ?? 'done') === 'done';
    const timer = setTimeout(toast.dismiss, brief ? GLANCE_MS : READ_AND_ACT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      <ToastFloorContext value={setFloor}>
        <ShownToastContext value={toast && { ...toast, floor }}>{children}</ShownToastContext>
      </ToastFloorContext>
    </ToastContext>
  );
}
