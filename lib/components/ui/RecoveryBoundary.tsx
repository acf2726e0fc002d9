import { Component, type ReactNode } from 'react';

import type { ActionButtonProps } from './ActionButton';
import { StatusScreen } from './StatusScreen';

interface Props {
  /** A second action, for an error that trying again does not fix. */
  exit?: Pick<ActionButtonProps, 'label' | 'onPress'>;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** An error boundary that shows a recovery screen in place of children that throw. */
export class RecoveryBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  private readonly clearError = (): void => this.setState({ hasError: false });

  override render(): ReactNode {
    const { exit, children } = this.props;
    if (!this.state.hasError) return children;

    const actions: ActionButtonProps[] = [{ label: 'Try again', onPress: this.clearError }];
    if (exit) {
      const onPress = (): void => {
        exit.onPress();
        this.clearError();
      };
      actions.push({ label: exit.label, emphasis: 'outlined', onPress });
    }
    return (
      <StatusScreen
        icon="bandage-outline"
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is safe."
        actions={actions}
      />
    );
  }
}
