import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Access } from '@/data/session/access';

/** Not `display: 'none'`, with which iOS unmounts the stack's views and may pop its route. */
export const BEHIND_LOCK: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** Reports each touch on what it holds, sheets included. */
export function ActivityWatch({
  onActivity,
  children,
}: {
  onActivity: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-1" onTouchStart={onActivity}>
      {children}
    </View>
  );
}

export function retryStart(access: Access): void {
  void access.start();
}
