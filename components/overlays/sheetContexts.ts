import { createContext, type ReactNode } from 'react';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** The baker dismissed the sheet: stop rendering it. */
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** Holds unsaved input, so dismissing asks first. */
  dirty?: boolean;
  /** As tall as the screen allows, for content that has its own margins and scrolling. */
  full?: boolean;
  /** Only the handle drags the sheet, for content with gestures of its own. */
  steady?: boolean;
}

export interface SheetStack {
  show: (id: string, sheet: ReactNode) => void;
  hide: (id: string) => void;
}

export const SLIDE_MS = 240;

export const SheetStackContext = createContext<SheetStack | null>(null);

/** Null outside a sheet. */
export const SheetPlaceContext = createContext<'top' | 'covered' | 'leaving' | null>(null);
