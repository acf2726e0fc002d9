import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

import { ModalHost, ModalHostContext } from './ModalHost';

interface Props extends Pick<ModalProps, 'visible' | 'onDismiss'> {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent modal that traps focus, and closes on Escape and Android's back. */
export function ModalLayer({ label, onRequestClose, children, ...modalProps }: Props): ReactNode {
  const [isCovered, setIsCovered] = useState(false);
  const setIsParentCovered = useContext(ModalHostContext);
  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  // A browser's Back can leave the screen while its modal is open.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', onRequestClose), [navigation, onRequestClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A phone hides a covered modal from screen readers by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onRequestClose}
      {...modalProps}
    >
      <ModalHost isInitiallyBlocking onCoverChange={setIsCovered}>
        {children}
      </ModalHost>
    </Modal>
  );
}
