import type { ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@/shared';

/** A whole screen that holds one message. */
export function Notice(props: ComponentProps<typeof EmptyState>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView role="main" contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}>
      <EmptyState {...props} />
    </ScrollView>
  );
}
