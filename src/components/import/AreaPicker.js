import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { areaSearch } from '../../formats/tables/areaSearch.js';
import { useT } from '../../hooks/useT.js';
import { SearchField } from '../common/controls/SearchField.js';
import { CardSlice } from '../common/display/CardSlice.js';
import { EmptyState } from '../common/display/EmptyState.js';
import { Notice } from '../common/display/Notice.js';
import { Row } from '../common/rows/Row.js';
import { Section } from '../common/rows/Section.js';
import { Screen } from '../common/screens/Screen.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { areaName } from './importText.js';
import { SourceRows } from './SourceRows.js';

export function AreaPicker({ flow }) {
  const t = useT();
  const { areas, kind } = flow.source;
  const words = kind === 'garbageTable' ? 'area' : 'person';
  const why = flow.errors?.general;
  const [query, setQuery] = useState('');
  const search = useMemo(() => areaSearch(areas), [areas]);
  const found = search(query);

  return (
    <Screen title={t('importing.title')} scrolls={false}>
      <ScreenList
        data={found}
        keyExtractor={({ name, detail, line }) => `${line} ${name} ${detail}`}
        onScrollBeginDrag={Keyboard.dismiss}
        ListHeaderComponent={
          <>
            <SourceRows flow={flow} />
            {why && <Notice tone="error" message={t(why.key, why.values)} />}
            <Section label={t(`importing.${words}.choose`)}>
              <SearchField
                label={t(`importing.${words}.search`)}
                placeholder={t(`importing.${words}.search`)}
                onChangeText={setQuery}
              />
            </Section>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="location-outline"
            title={t(`importing.${words}.none`)}
            message={t('importing.tryLess')}
          />
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === found.length - 1}>
            <Row
              title={areaName(item, t)}
              detail={item.detail}
              onPress={() => flow.chooseArea(item)}
            />
          </CardSlice>
        )}
      />
    </Screen>
  );
}
