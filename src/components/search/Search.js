import { useCallback, useRef, useState } from 'react';
import { search, SEARCHED_KINDS } from '../../calendar/search/search.js';
import { useToday } from '../../hooks/useApp.js';
import { wordsOf } from '../../utils/searchText.js';
import { NoResults } from './NoResults.js';
import { ResultList } from './ResultList.js';
import { SearchControls } from './SearchControls.js';
import { useSearchIndex } from './useSearchIndex.js';

const AT_ITS_SHORTEST = { expanded: [], unfolded: [] };

export function Search() {
  const today = useToday();
  const entriesOf = useSearchIndex();
  const [asked, setAsked] = useState({ query: '', scope: 'all', ...AT_ITS_SHORTEST });
  const { query, scope, expanded, unfolded } = asked;
  const list = useRef(null);

  // A new question starts at the top, with short sections again.
  const ask = useCallback((fields) => {
    list.current.scrollToOffset({ offset: 0, animated: false });
    setAsked((current) => ({ ...current, ...fields, ...AT_ITS_SHORTEST }));
  }, []);

  const words = wordsOf(query);
  const kinds = scope === 'all' ? SEARCHED_KINDS : [scope];

  return (
    <>
      <SearchControls scope={scope} onChange={ask} />
      <ResultList
        ref={list}
        sections={search(entriesOf, { words, kinds, today, expanded, unfolded })}
        words={words}
        unfolded={unfolded}
        onExpand={(name) => setAsked({ ...asked, expanded: [...expanded, name] })}
        onUnfold={(id) =>
          setAsked({ ...asked, expanded: [...expanded, 'past'], unfolded: [...unfolded, id] })
        }
        empty={
          <NoResults
            hasQuery={words.length > 0}
            onWiden={scope === 'all' ? null : () => ask({ scope: 'all' })}
          />
        }
      />
    </>
  );
}
