export interface Clock {
  /** Milliseconds since 1970 by the phone's own clock, which may be wrong. */
  now(): number;
}

export interface Ids {
  random(): string;
}

export interface Connectivity {
  isOnline(): boolean;
  /** Returns a function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

export interface Device {
  /** A language tag such as "en-GB". */
  locale(): string;
  timeZone(): string;
  /** Rejects when no app on the phone opens such a link. */
  openLink(url: string): Promise<void>;
  openSettings(): Promise<void>;
  hideSplash(): void;
  /** Returns a function that stops listening. */
  onForeground(listener: () => void): () => void;
}
