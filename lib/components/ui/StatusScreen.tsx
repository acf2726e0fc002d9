import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { StatusMessage, type StatusMessageProps } from './StatusMessage';

/** A `StatusMessage` that takes the whole screen. */
export function StatusScreen(props: StatusMessageProps): ReactNode {
  return (
    <ScreenFrame hasBottomInset>
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage headingLevel={1} {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
