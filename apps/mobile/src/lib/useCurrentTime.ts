import { useEffect, useState } from "react";

const UPDATE_INTERVAL_MS = 30_000;

/** The current time, for a view that must change without any new data. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}
