import { useRef } from 'react';

/**
 * Returns a function that runs `action` and then `onClose`, and ignores later calls: both presses
 * of a double tap can arrive before a sheet unmounts.
 */
export function useSubmitOnce(onClose: () => void): (action: () => void) => void {
  const isSubmittedRef = useRef(false);

  return (action) => {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    action();
    onClose();
  };
}
