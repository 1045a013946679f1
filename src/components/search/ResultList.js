import { Keyboard, StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useT.js';
import { GAP } from '../../theme/tokens.js';
import { Button } from '../common/controls/Button.js';
import { CardSlice } from '../common/display/CardSlice.js';
import { Section } from '../common/rows/Section.js';
import { ScreenList } from '../common/screens/ScreenList.js';
import { ResultRow } from './ResultRow.js';

function rowsOf(section) {
  const { entries, total } = section;
  return [
    { part: 'heading', section },
    ...entries.map((entry, index) => ({ entry, first: index === 0, last: index === total - 1 })),
    ...(entries.length < total ? [{ part: 'showAll', section }] : []),
  ];
}

// By place, so that a keystroke refills the rows on show instead of building new ones.
const keyOf = (row, index) => String(index);

export function ResultList({ ref, sections, words, unfolded, empty, onExpand, onUnfold }) {
  const t = useT();

  function renderRow({ item: { part, section, entry, first, last } }) {
    if (part === 'heading') {
      return (
        <View style={styles.heading}>
          <Section label={t(`search.sections.${section.name}`)} />
        </View>
      );
    }
    if (part === 'showAll') {
      return (
        <CardSlice last>
          <Button
            variant="quiet"
            label={t('search.showAll', { total: section.total })}
            onPress={() => onExpand(section.name)}
          />
        </CardSlice>
      );
    }
    const { id } = entry.record;
    return (
      <CardSlice first={first} last={last}>
        <ResultRow
          entry={entry}
          words={words}
          onShowEarlier={unfolded.includes(id) ? null : () => onUnfold(id)}
        />
      </CardSlice>
    );
  }

  return (
    <ScreenList
      strictMode
      ref={ref}
      data={sections.flatMap(rowsOf)}
      keyExtractor={keyOf}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: GAP.medium, paddingBottom: GAP.small } });
