/** A timer that keeps the time it was first set for. */
export class Alarm {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private isRetired = false;

  constructor(private readonly ring: () => void) {}

  set(milliseconds: number): void {
    if (this.isRetired) return;
    this.timer ??= setTimeout(() => {
      this.timer = null;
      this.ring();
    }, milliseconds);
  }

  reset(milliseconds: number): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
    this.set(milliseconds);
  }

  retire(): void {
    this.isRetired = true;
    this.reset(0);
  }
}
