import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { areaSearch } from '../../services/import/areaSearch.js';
import { CardSlice } from '../common/display/CardSlice.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Row } from '../common/rows/Row.js';
import { Screen } from '../common/screens/Screen.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { SearchField } from '../common/controls/SearchField.js';
import { Section } from '../common/rows/Section.js';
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
