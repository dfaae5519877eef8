import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Session } from '@/data/session/session';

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

export function retryStart(session: Session): void {
  void session.start();
}
