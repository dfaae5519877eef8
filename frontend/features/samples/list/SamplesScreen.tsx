import { asRecord } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Choices,
  ErrorState,
  LoadingState,
  Screen,
  SearchField,
  Sheet,
  Text,
} from '@/components';
import { explain } from '@/shared/forms/explain';
import { Scanner } from '@/shared/scanner/Scanner';
import { openScannedTube } from '@/shared/records/tubeRoute';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NoTubes } from './NoTubes';
import { ORDER_NAMES, type Filters, type Order } from './queries';
import { TubeList } from './TubeList';
import { useMatches } from './useMatches';

const asTube = asRecord('sample');

export function SamplesScreen(): ReactElement {
  const { t } = useTranslation('samples');
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [order, setOrder] = useState<Order>('newest');
  const [sheet, setSheet] = useState<'filter' | 'sort' | 'scan' | null>(null);
  const matches = useMatches({ ...filters, text, order });
  const { first, count, error } = matches;
  const close = (): void => setSheet(null);
  const clear = (): void => {
    setText('');
    setFilters({});
  };

  const header = (
    <View className="gap-3 pb-3">
      <SearchField
        label={t('list.search')}
        placeholder={t('list.placeholder')}
        value={text}
        onChangeText={setText}
        action={{ icon: 'scan', label: t('list.scan'), onPress: () => setSheet('scan') }}
      />
      <View className="flex-row flex-wrap gap-3">
        <Button
          compact
          icon="funnel-outline"
          label={t('list.filter')}
          onPress={() => setSheet('filter')}
          className="grow basis-32"
        />
        <Button
          compact
          icon="swap-vertical"
          label={t('list.sort')}
          onPress={() => setSheet('sort')}
          className="grow basis-32"
        />
      </View>
      <FilterChips filters={filters} onChange={setFilters} />
      {error ? (
        <ErrorState message={explain(error)} onRetry={matches.retry} />
      ) : (
        !first && <LoadingState />
      )}
      {first?.length === 0 && <NoTubes siteHasTubes={matches.siteHasTubes} onClear={clear} />}
      {Boolean(first?.length) && <StillDownloading affects="list" />}
      {Boolean(first?.length) && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text bold variant="small" aria-live="polite">
            {count === undefined ? t('list.counting') : t('list.count', { count })}
          </Text>
          <Text variant="small" color="quiet">
            {t(`order.${order}`)}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <Screen title={t('list.title')} scroll={false}>
      <TubeList matches={matches} header={header} />
      {sheet === 'filter' && (
        <FilterSheet filters={filters} onChange={setFilters} count={count} onClose={close} />
      )}
      <Sheet visible={sheet === 'sort'} title={t('filters.sortTitle')} onClose={close}>
        <Choices
          label={t('filters.order')}
          options={ORDER_NAMES.map((value) => ({ value, label: t(`order.${value}`) }))}
          value={order}
          onChange={(chosen) => {
            setOrder(chosen);
            close();
          }}
        />
      </Sheet>
      <Sheet visible={sheet === 'scan'} title={t('list.scan')} onClose={close}>
        <Scanner
          looksAgain
          prompt={t('list.scanPrompt')}
          rule={asTube}
          onAccept={({ id }, scan) => {
            close();
            openScannedTube(id, scan);
          }}
        />
      </Sheet>
    </Screen>
  );
}
