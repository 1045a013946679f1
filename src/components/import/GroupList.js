import { LEFT_OUT } from '../../formats/titles/suggestions.js';
import { useT } from '../../hooks/useT.js';
import { SheetRow } from '../common/rows/SheetRow.js';
import { GroupRow, RoleSheet, TickRow } from './GroupRow.js';
import { counted, isIncluded } from './importText.js';
import { PagedRows } from './PagedRows.js';

const SHOWN_AT_FIRST = 40;

export function GroupList({ flow: { source, plan, choices, choose } }) {
  const t = useT();
  const { items } = plan;
  const isContacts = source.kind === 'contacts';
  const undecided = items.filter(({ role }) => role === null);

  function setRoles(chosen, role) {
    const able = chosen.filter(({ group }) => role === LEFT_OUT || group.roles.includes(role));
    choose({
      roles: {
        ...choices.roles,
        ...Object.fromEntries(able.map(({ group }) => [group.key, role])),
      },
    });
  }

  const rowOf = (item) => (
    <GroupRow
      key={item.group.key}
      item={item}
      yearEndBreak={choices.yearEndBreak}
      onChange={(role) => setRoles([item], role)}
    />
  );
  const allTitle = counted('importing.chooseAll', undecided.length, t);

  return (
    <PagedRows
      label={t('importing.contents')}
      hint={!isContacts && t('importing.tapToChange')}
      items={items}
      rowOf={rowOf}
      shownAtFirst={SHOWN_AT_FIRST}
    >
      {isContacts && items.length > 1 && (
        <TickRow
          title={t('importing.everyone')}
          isTicked={items.every(isIncluded)}
          onPress={() => setRoles(items, items.every(isIncluded) ? LEFT_OUT : 'birthday')}
        />
      )}
      {undecided.length > 1 && (
        <SheetRow
          title={allTitle}
          titleColour="accent"
          detail={t('importing.noEvidence')}
          sheet={(close) => (
            <RoleSheet
              title={allTitle}
              roles={undecided[0].group.roles}
              onPick={(role) => setRoles(undecided, role)}
              onClose={close}
            />
          )}
        />
      )}
    </PagedRows>
  );
}
