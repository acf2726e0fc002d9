import type { KeyboardEvent } from 'react';

export function getKeyProps(key: string, onKey: () => void): object {
  return {
    'aria-keyshortcuts': key === ' ' ? undefined : key.toUpperCase(),
    onKeyDown(event: KeyboardEvent): void {
      if (event.key.toLowerCase() !== key || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      if (!event.repeat) onKey();
    },
  };
}
