import { useRouter } from 'expo-router';
import { memo, useMemo, useState } from 'react';
import { comingUp } from '../../calendar/month/whatNow.js';
import { useCalendarData, useDay } from '../../hooks/useAgenda.js';
import { useToday } from '../../hooks/useApp.js';
import { useT } from '../../hooks/useT.js';
import { formatDate } from '../../i18n/formatDate.js';
import { Touchable } from '../common/controls/Touchable.js';
import { useTextRoom } from '../common/display/useTextRoom.js';
import { QuickAdd } from '../quickAdd/QuickAdd.js';
import { NextSteps } from '../welcome/NextSteps.js';
import { useWelcome } from '../welcome/useWelcome.js';
import { Welcome } from '../welcome/Welcome.js';
import { DayActions } from './DayActions.js';
import { DaySubtitle } from './DaySubtitle.js';
import { Panel } from './Panel.js';
import { PanelRows } from './PanelRows.js';
import { TomorrowBanner } from './TomorrowBanner.js';
import { usePanelFold } from './usePanelFold.js';

// An empty grid can spare the height.
const FIRST_LAUNCH = { bare: true, share: 6.5 };
const LONG_DATE_FROM_ROOM = 340;

export const DayPanel = memo(function DayPanel({ date, onStamp }) {
  const t = useT();
  const router = useRouter();
  const today = useToday();
  const data = useCalendarData();
  const day = useDay(date);
  const { tiles, isFirstLaunch } = useWelcome();
  const fold = usePanelFold();
  const isFolded = !isFirstLaunch && fold?.isFolded;
  const hasLongDate = useTextRoom() >= LONG_DATE_FROM_ROOM && !isFolded;
  const coming = useMemo(() => date === today && comingUp(data, today), [data, date, today]);
  const [addingTo, setAddingTo] = useState(null);

  const summary = coming && <TomorrowBanner brief coming={coming} />;
  const shape = isFirstLaunch ? FIRST_LAUNCH : { fold: fold && { ...fold, summary } };

  return (
    <>
      <Panel
        yielding
        topic={date}
        title={formatDate(date, hasLongDate ? 'longWithWeekday' : 'shortWithWeekday', t)}
        subtitle={<DaySubtitle day={day} isFolded={isFolded} />}
        actions={
          <DayActions
            fill={isFirstLaunch ? 'card' : 'page'}
            onStamp={!isFolded && onStamp}
            onAdd={() => setAddingTo(date)}
          />
        }
        footer={
          coming && (
            <Touchable onPress={() => router.navigate(`/day/${coming.date}`)}>
              <TomorrowBanner coming={coming} />
            </Touchable>
          )
        }
        {...shape}
      >
        <PanelRows day={day} saysEmpty={!isFirstLaunch} />
        {isFirstLaunch ? (
          <Welcome tiles={tiles} />
        ) : (
          tiles.length > 0 && <NextSteps tiles={tiles} />
        )}
      </Panel>
      {addingTo && <QuickAdd date={addingTo} onClose={() => setAddingTo(null)} />}
    </>
  );
});
