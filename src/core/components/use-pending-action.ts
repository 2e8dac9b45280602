import { useState } from 'react';

/** Returns whether `action` is running, and the function that runs it. */
export function usePendingAction(
  action: (() => Promise<unknown>) | undefined
): readonly [isPending: boolean, runAction: () => Promise<void>] {
  const [isPending, setIsPending] = useState(false);

  async function runAction(): Promise<void> {
    setIsPending(true);
    await action?.();
    setIsPending(false);
  }

  return [isPending, runAction];
}
