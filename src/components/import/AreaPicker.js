import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { areaSearch } from '../../services/import/areaSearch.js';
import { CardSlice } from '../common/CardSlice.js';
import { EmptyState } from '../common/EmptyState.js';
import { Row } from '../common/Row.js';
import { Screen } from '../common/Screen.js';
import { ScreenList } from '../common/ScreenList.js';
import { SearchField } from '../common/SearchField.js';
import { Section } from '../common/Section.js';
import { areaName } from './importText.js';

export function AreaPicker({ areas, header, onPick }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const search = useMemo(() => areaSearch(areas), [areas]);
  const found = search(query);

  return (
    <Screen title={t('importing.title')} scrolls={false}>
      <ScreenList
        data={found}
        keyExtractor={({ line }) => String(line)}
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <>
            {header}
            <Section label={t('importing.area.choose')}>
              <SearchField
                label={t('importing.area.search')}
                placeholder={t('importing.area.search')}
                onChangeText={setQuery}
              />
            </Section>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="location-outline"
            title={t('importing.area.none')}
            message={t('importing.area.tryLess')}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === found.length - 1}>
            <Row title={areaName(item, t)} detail={item.depot} onPress={() => onPick(item)} />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
