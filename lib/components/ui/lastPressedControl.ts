import type { HostInstance } from 'react-native';

let lastPressedControl: HostInstance | null = null;

export function setLastPressedControl(control: HostInstance | null): void {
  lastPressedControl = control;
}

/** A phone does not report which view has the screen reader's focus, so this stands for it. */
export function getLastPressedControl(): HostInstance | null {
  return lastPressedControl;
}
