import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';

const SECOND_MS = 1000;

/** Counts down from `durationSeconds`. It reads the clock, because timers stop while another app is open. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState(clock.getNow);
  const [now, setNow] = useState(startedAt);
  const remainingSeconds = Math.max(0, durationSeconds - Math.round((now - startedAt) / SECOND_MS));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isRunning]);

  function restartCountdown() {
    setStartedAt(clock.getNow());
    setNow(clock.getNow());
  }

  return { remainingSeconds, restartCountdown };
}
