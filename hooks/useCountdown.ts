import { useEffect, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from the first render. It reads the clock, because timers stop in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTime) / MILLISECONDS_PER_SECOND)),
      MILLISECONDS_PER_SECOND,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds), restartCountdown };
}
