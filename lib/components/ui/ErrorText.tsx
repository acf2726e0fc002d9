import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from '@/lib/theme/layoutStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" style={layoutStyles.row}>
      <Icon name="alert-circle" size={16} tone="bad" />
      <AppText tone="bad" style={layoutStyles.fill}>
        {message}
      </AppText>
    </View>
  );
}
