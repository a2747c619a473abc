import type { Clock } from '../src/utils/clock.js';

/** A clock that stands still until it is set or advanced. */
export class FakeClock implements Clock {
  private now: Date;

  constructor(instant: string | Date) {
    this.now = new Date(instant);
  }

  getNow(): Date {
    return this.now;
  }

  setNow(instant: string | Date): void {
    this.now = new Date(instant);
  }

  advanceSeconds(secondCount: number): void {
    this.now = new Date(this.now.getTime() + secondCount * 1000);
  }
}
