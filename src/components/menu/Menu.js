import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useApp, useData, useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { useTheme } from '../../hooks/useTheme.js';
import { changeSetting } from '../../services/settings.js';
import { FOCUS_RING, GAP, RADIUS } from '../../theme/tokens.js';
import { Tiles } from '../common/controls/Tiles.js';
import { Touchable } from '../common/controls/Touchable.js';
import { AppText } from '../common/display/AppText.js';
import { Icon } from '../common/display/Icon.js';
import { Sheet } from '../common/overlays/Sheet.js';
import { menuPlaces } from './menuPlaces.js';

// `month` is the one on show.
export function Menu({ month, onClose }) {
  const t = useT();
  const app = useApp();
  const theme = useTheme();
  const router = useRouter();
  const today = useToday();
  const data = useData((all) => all);

  function goTo({ href, view }) {
    onClose();
    if (view) changeSetting(app, 'monthView', view);
    else router.navigate(href);
  }

  const tiles = menuPlaces(data, { month, today, t }).map((place) => ({
    look: place.look,
    title: t(place.label),
    caption: place.caption,
    onPress: () => goTo(place),
  }));

  return (
    <Sheet title={t('menu.title')} fill="page" onClose={onClose}>
      <Touchable
        onPress={() => goTo({ href: '/search' })}
        style={[styles.search, theme.fill.card, theme.edge.border]}
      >
        <Icon name="search" colour="secondary" />
        <AppText colour="secondary">{t('search.title')}</AppText>
      </Touchable>
      <Tiles tiles={tiles} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {
    ...FOCUS_RING.inside,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.small,
    paddingHorizontal: GAP.large,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
