import { useRouter } from 'expo-router';
import { shiftsOf } from '../../calendar/roster/shiftDays.js';
import { useApp, useData } from '../../hooks/useApp.js';
import { useAnnounce, useConfirm } from '../../hooks/useFeedback.js';
import { useT } from '../../hooks/useT.js';
import { deleteRoster } from '../../services/roster/shifts.js';
import { startRosterEntry } from '../../services/stamps.js';
import { RowGroup } from '../common/rows/RowGroup.js';
import { deleteAction } from '../common/screens/FormScreen.js';
import { Screen } from '../common/screens/Screen.js';
import { RotationRow } from './RotationRow.js';
import { ShiftList } from './ShiftList.js';
import { ShiftSets } from './ShiftSets.js';

export function RosterScreen() {
  const t = useT();
  const app = useApp();
  const router = useRouter();
  const confirm = useConfirm();
  const announce = useAnnounce();
  const exists = useData((data) => shiftsOf(data).length > 0);

  function enterShifts() {
    // A toast would put its Undo over the keys.
    announce(null);
    startRosterEntry(app);
    router.dismissTo('/');
  }

  async function confirmDelete() {
    const confirmed = await confirm({
      title: t('roster.delete.title'),
      message: t('roster.delete.message'),
      action: t('roster.delete.action'),
    });
    if (confirmed) announce(t('roster.delete.done'), deleteRoster(app));
  }

  return (
    <Screen
      title={t('roster.title')}
      mainAction={exists && { label: t('roster.enter'), onPress: enterShifts }}
      headerAction={exists && deleteAction(confirmDelete, t)}
    >
      {exists ? (
        <>
          <ShiftList />
          <RowGroup>
            <RotationRow />
          </RowGroup>
        </>
      ) : (
        <ShiftSets />
      )}
    </Screen>
  );
}
