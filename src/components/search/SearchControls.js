import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KINDS } from '../../calendar/kinds/index.js';
import { SEARCHED_KINDS } from '../../calendar/search/search.js';
import { useIsWide } from '../../hooks/useScreenWidth.js';
import { useT } from '../../hooks/useT.js';
import { COLUMN, GAP } from '../../theme/tokens.js';
import { ChipGroup } from '../common/controls/ChipGroup.js';
import { SearchField } from '../common/controls/SearchField.js';

export const SearchControls = memo(function SearchControls({ scope, onChange }) {
  const t = useT();
  // A wide screen has room to wrap the chips, and often a mouse that cannot scroll sideways.
  const isWide = useIsWide();
  const options = ['all', ...SEARCHED_KINDS].map((value) => ({
    value,
    label: t(value === 'all' ? 'search.all' : KINDS[value].label),
  }));
  return (
    <View style={styles.controls}>
      <View style={styles.inset}>
        <SearchField
          autoFocus
          autoComplete="off"
          clearButtonMode="always"
          label={t('search.title')}
          placeholder={t('search.placeholder')}
          onChangeText={(query) => onChange({ query })}
        />
      </View>
      <ScrollView
        horizontal={!isWide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      >
        <ChipGroup
          label={t('search.filter')}
          options={options}
          value={scope}
          onChange={(chosen) => onChange({ scope: chosen })}
        />
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { ...COLUMN, gap: GAP.medium, paddingVertical: GAP.hair },
  inset: { paddingHorizontal: GAP.large },
});
