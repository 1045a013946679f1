import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { SEARCHED_KINDS } from '../../calendar/search/search.js';
import { useT } from '../../hooks/useT.js';
import { COLUMN, GAP } from '../../theme/tokens.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { ChipScroll } from '../common/controls/ChipScroll.js';
import { SearchField } from '../common/controls/SearchField.js';

export const SearchControls = memo(function SearchControls({ scope, onChange }) {
  const t = useT();
  const options = ['all', ...SEARCHED_KINDS].map((value) => ({
    value,
    label: t(value === 'all' ? 'search.all' : KINDS[value].label),
  }));
  return (
    <View style={styles.controls}>
      <SearchField
        autoFocus
        autoComplete="off"
        clearButtonMode="always"
        label={t('search.title')}
        placeholder={t('search.placeholder')}
        onChangeText={(query) => onChange({ query })}
      />
      <ChipScroll>
        <ChipGroup
          label={t('search.filter')}
          options={options}
          value={scope}
          onChange={(chosen) => onChange({ scope: chosen })}
        />
      </ChipScroll>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { ...COLUMN, gap: GAP.medium, paddingHorizontal: GAP.large, paddingVertical: GAP.hair },
});
