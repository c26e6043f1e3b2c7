import { type PropsWithChildren, startTransition, useEffect, useState } from 'react';

/** Renders its children after its parent's first frame, at low priority. Nesting adds a stage. */
export function Deferred({ children }: PropsWithChildren) {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => startTransition(() => setIsReady(true)), []);
  return isReady ? children : null;
}
