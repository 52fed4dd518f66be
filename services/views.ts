import type { ComponentType } from 'react';

export interface PdfViewerProps {
  uri: string;
  label: string;
  onPressLink: (url: string) => void;
  onError: () => void;
}

export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** In the phone's zone. */
  value: Date;
  onChange: (value: Date) => void;
}

/** The views that only the platform can draw. */
export interface Views {
  /** Fills its parent and scrolls through every page. */
  PdfViewer: ComponentType<PdfViewerProps>;
  /** Sits inline, inside a sheet. */
  DatePicker: ComponentType<DatePickerProps>;
}
