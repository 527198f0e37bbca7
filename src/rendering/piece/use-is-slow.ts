import { useEffect, useState } from 'react';

const SLOW_WORK_MS = 300;

/** Turns true shortly after mounting, so that a progress indicator does not flash for quick work. */
export function useIsSlow(): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_WORK_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow;
}
