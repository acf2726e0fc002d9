import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** A modal calls this to tell the content under it when it opens and closes. */
export const ModalHostContext = createContext<((isCovered: boolean) => void) | null>(null);

interface Props {
  /** For a modal's own content, which the first tap of a double tap has just opened. */
  isInitiallyBlocking?: boolean;
  onCoverChange?: (isCovered: boolean) => void;
  children: ReactNode;
}

/** Content that modals cover. It ignores the second tap of a double tap that closes one. */
export function ModalHost({
  isInitiallyBlocking = false,
  onCoverChange,
  children,
}: Props): ReactNode {
  const [isBlocking, setIsBlocking] = useState(isInitiallyBlocking);
  const setIsCovered = useCallback(
    (isCovered: boolean) => {
      onCoverChange?.(isCovered);
      setIsBlocking(!isCovered);
    },
    [onCoverChange]
  );

  useEffect(() => {
    if (!isBlocking) return;
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [isBlocking]);

  return (
    <ModalHostContext value={setIsCovered}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </ModalHostContext>
  );
}
