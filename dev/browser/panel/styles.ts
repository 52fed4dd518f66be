const PILL =
  'inline-flex h-target items-center justify-center gap-2 whitespace-nowrap rounded-full px-5 font-strong text-label active:opacity-70';

export const MAIN_BUTTON = `${PILL} bg-brand text-on-brand hover:opacity-90`;
export const QUIET_BUTTON = `${PILL} border border-field-border bg-card text-ink hover:bg-page`;
export const ROW_ACTION =
  'inline-flex h-9 shrink-0 items-center rounded-full bg-brand-tint px-3.5 font-strong text-secondary text-brand hover:opacity-80 active:opacity-60';
