import { useRef, useState } from 'react';

/** Tracks one asynchronous action. `run` ignores calls while an earlier one is in progress. */
export function useAsyncAction(action: () => Promise<unknown>) {
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // A second tap can arrive before the render that shows the running status.
  const isRunningRef = useRef(false);

  async function run() {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunningRef.current = false;
    }
  }

  return { run, isRunning: status === 'running', hasFailed: status === 'failed' };
}
