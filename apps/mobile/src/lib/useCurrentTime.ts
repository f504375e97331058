import { useEffect, useState } from 'react';

const updateIntervalMs = 60_000;

/** Returns the time in epoch milliseconds, updated once a minute. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), updateIntervalMs);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
