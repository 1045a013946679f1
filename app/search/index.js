import { Screen } from '../../src/components/common/screens/Screen.js';
import { Search } from '../../src/components/search/Search.js';
import { useT } from '../../src/hooks/useT.js';

export default function SearchRoute() {
  const t = useT();
  return (
    <Screen title={t('search.title')} scrolls={false}>
      <Search />
    </Screen>
  );
}
