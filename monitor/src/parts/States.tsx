// What stands in for data that is loading, refused or not there.
import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

export function Empty({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="empty">
      <Icon name={icon} />
      <strong>{title}</strong>
      <p className="quiet">{children}</p>
    </div>
  );
}

export function Problem({ error, onRetry }: { error: Error; onRetry?: () => void }): ReactElement {
  return (
    <div className="notice error" role="alert">
      <Icon name="alert-circle" />
      <span>{error.message}</span>
      {onRetry && (
        <button className="button" onClick={onRetry}>
          Try again
        </button>
      )}
    </div>
  );
}

interface Props<T> {
  query: { data: T | undefined; error: Error | null; refetch: () => unknown };
  children: (data: T) => ReactNode;
}

/** After a failure it shows no earlier data, which may be out of date or no longer allowed. */
export function Loaded<T>({ query: { data, error, refetch }, children }: Props<T>): ReactNode {
  if (error) return <Problem error={error} onRetry={() => refetch()} />;
  if (data !== undefined) return children(data);
  return (
    <p className="loading quiet" role="status">
      Loading…
    </p>
  );
}
