import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { sortedBy } from '../../../utils/collections.js';
import { SwipeTrack } from './SwipeTrack.js';

const SLOTS = 3;

// The pages pass the track by, so that a turn does not set its gesture up again.
const PagesContext = createContext(null);
const Pages = () => use(PagesContext);
const PAGES = <Pages />;

// Pages that follow the finger. `renderPage(step)` draws the page on show (0) and its neighbours
// (-1 and 1), which wait out of sight, so a turn only moves what is already drawn.
// `onTurn(step)` must move `index` by that step.
export function Pager({ index, renderPage, ...track }) {
  const { width, hasPrevious, hasNext } = track;
  const slotOf = (step) => (index + step + SLOTS) % SLOTS;
  const steps = [hasPrevious && -1, 0, hasNext && 1].filter(Number.isInteger);

  // Slots keep their order, because moving one in the tree would lay its page out again.
  const pages = sortedBy(steps, slotOf).map((step) => (
    <View
      key={slotOf(step)}
      aria-hidden={step !== 0}
      style={[styles.page, { transform: [{ translateX: step * width }] }]}
    >
      {renderPage(step)}
    </View>
  ));

  return (
    <PagesContext value={pages}>
      <SwipeTrack {...track}>{PAGES}</SwipeTrack>
    </PagesContext>
  );
}

const styles = StyleSheet.create({ page: { position: 'absolute', width: '100%', height: '100%' } });
