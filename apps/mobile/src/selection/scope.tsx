import { createContext, useContext, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';

interface Scope {
  isActive(): boolean;
  /** Controls answer an ordinary press: no hold, no debounce, and a drag scrolls. */
  direct: boolean;
}

const ScopeContext = createContext<Scope>({ isActive: () => true, direct: false });

export const useScope = (): Scope => useContext(ScopeContext);

interface Props {
  /** False takes the controls inside out of reach, as under a dialog. */
  active?: boolean;
  /** For a caregiver's screens. */
  direct?: boolean;
  children: ReactNode;
}

export function SelectionScope({ active = true, direct, children }: Props): ReactNode {
  const parent = useScope();
  // A ref, so that covering a screen does not render each of its controls again.
  const isActive = useRef(active);
  useLayoutEffect(() => {
    isActive.current = active;
  }, [active]);
  const scope = useMemo(
    () => ({
      isActive: () => isActive.current && parent.isActive(),
      direct: direct ?? parent.direct,
    }),
    [parent, direct]
  );
  return <ScopeContext value={scope}>{children}</ScopeContext>;
}
