// The layout of every record's detail. It looks like a sheet but is a route, so others can cover it.
import type { UseQueryResult } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  EmptyState,
  ErrorState,
  goBack,
  IconButton,
  LoadingState,
  QrCode,
  Text,
  useInFront,
} from '@/components';
import { ScreenBody } from '@/components/ScreenBody';
import { SlideUp } from '@/components/SlideUp';
import { explain } from '@/shared/forms/explain';

interface Props {
  /** What sort of record it is, such as "Sample". */
  kind: string;
  pinned?: ReactNode;
  /** The actions, pinned at the bottom. */
  footer?: ReactNode;
  /** False for a child that scrolls by itself, as PagedList does. */
  scroll?: boolean;
  children: ReactNode;
}

export function DetailScreen({ kind, ...body }: Props): ReactElement {
  const { t } = useTranslation();
  const inFront = useInFront();
  return (
    <View
      className="flex-1 overflow-hidden bg-primary"
      style={{ paddingTop: useSafeAreaInsets().top + 16 }}
    >
      {inFront && <StatusBar style="light" />}
      <SlideUp fill>
        <View className="flex-1 rounded-t-sheet bg-page">
          <View className="flex-row items-center gap-2 border-b border-line py-1 pl-gutter pr-3">
            <Text role="heading" variant="label" className="flex-1">
              {kind}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={goBack} />
          </View>
          <ScreenBody {...body} />
        </View>
      </SlideUp>
    </View>
  );
}

interface HeadProps {
  /** Drawn as a QR code at the left. */
  code?: string;
  title: string;
  subtitle?: string;
  /** Badges. */
  children?: ReactNode;
}

export function DetailHead({ code, title, subtitle, children }: HeadProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-4">
      {code ? <QrCode code={code} /> : null}
      <View className="grow basis-40 gap-1">
        <Text role="heading" aria-level={2} variant="heading" color="accent">
          {title}
        </Text>
        {subtitle ? <Text>{subtitle}</Text> : null}
        <View className="flex-row flex-wrap gap-1.5 pt-1">{children}</View>
      </View>
    </View>
  );
}

/** Stands in for a record that is loading, could not be read, or is not there. */
export function MissingRecord({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation('records');
  if (query.isPending) return <LoadingState />;
  if (query.error)
    return <ErrorState message={explain(query.error)} onRetry={() => void query.refetch()} />;
  return (
    <EmptyState icon="help-circle-outline" title={t('notFound')} message={t('notFoundHint')} />
  );
}
