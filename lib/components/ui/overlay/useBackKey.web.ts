import { useEffect, useEffectEvent } from 'react';

export function useBackKey(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled) return;
    function handleKey(event: KeyboardEvent): void {
      if (event.key === 'Escape' && !event.repeat && !event.isComposing) handleBack();
    }
    // Text inputs stop key events from bubbling.
    document.addEventListener('keydown', handleKey, { capture: true });
    return () => document.removeEventListener('keydown', handleKey, { capture: true });
  }, [isEnabled]);
}
