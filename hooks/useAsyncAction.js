import { useRef, useState } from 'react';

/**
 * Wraps an action so that calls are ignored while its promise is pending.
 *
 * @returns {[run: (...args: unknown[]) => Promise<void>, isRunning: boolean]}
 */
export function useAsyncAction(action, onError) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = action(...args);
      if (result?.then) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
