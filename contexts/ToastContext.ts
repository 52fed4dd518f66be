import { createContext } from 'react';
import { useProvided } from './useProvided';

export interface ToastOptions {
  tone?: 'done' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  return useProvided(ToastContext, 'ToastContext');
}
