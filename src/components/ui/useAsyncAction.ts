import { useRef, useState } from 'react';

type AsyncAction<Args extends unknown[]> = [runAction: (...args: Args) => void, isPending: boolean];

/** Ignores calls while `action` is pending, so that a double tap runs it once. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): AsyncAction<Args> {
  const [isPending, setIsPending] = useState(false);
  const isPendingRef = useRef(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function runAction(...args: Args): void {
    if (isPendingRef.current) return;
    updatePending(true);
    void action(...args).finally(() => updatePending(false));
  }

  return [runAction, isPending];
}
