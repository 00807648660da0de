import { useLayoutEffect, useRef } from "react";

const TOUCH_GUARD_MS = 300;

/**
 * For controls that can appear under a finger. The returned function is false for 300 ms after
 * the mount, and after each change of `restartKey`.
 */
export function useTouchGuard(restartKey?: unknown): () => boolean {
  const startTimestampRef = useRef(0);

  useLayoutEffect(() => {
    startTimestampRef.current = performance.now();
  }, [restartKey]);

  return () => performance.now() - startTimestampRef.current >= TOUCH_GUARD_MS;
}
