import { EVENT_DEFAULTS } from '../../src/calendar/events/events.js';
import { NO_REMINDER } from '../../src/calendar/reminders/notify.js';

export function sampleEvents({ day, say }) {
  const notify = { dayBefore: '20:00', sameDay: null };
  const school = { id: 'sample-school', name: say('School', '学校'), mark: say('Sc', '学') };
  const clinic = { id: 'sample-clinic', name: say('Hospital', '病院'), mark: say('Dr', '病') };
  const ofType = ({ id }) => ({ typeId: id });
  const inColour = (colour, days = 1) => ({ colour, days, notify: NO_REMINDER });
  const event = (offset, look, title, note = '') => ({
    ...EVENT_DEFAULTS,
    ...look,
    date: day(offset),
    title,
    note,
  });

  return {
    eventTypes: [
      { ...school, colour: 'violet', notify },
      { ...clinic, colour: 'blue', notify },
    ],
    events: [
      event(-75, ofType(clinic), say('Dentist', '歯医者'), say('Check-up', '定期検診')),
      event(
        3,
        ofType(school),
        say('School starts', '始業式'),
        say('Indoor shoes', '上ばき・ぞうきん2枚'),
      ),
      event(
        10,
        ofType(clinic),
        say('Dentist 10:30', '歯医者 10:30'),
        say('Insurance card', '保険証'),
      ),
      event(
        12,
        inColour('plum'),
        say('Dinner', '食事会'),
        say('Hot pot by the station', '駅前で鍋'),
      ),
      event(15, ofType(school), say('Class visit', '授業参観')),
      event(17, ofType(school), say('PTA', '保護者会')),
      event(
        18,
        inColour('teal', 3),
        say('Hakone trip', '箱根旅行'),
        say('Romancecar 9:20', 'ロマンスカー 9:20'),
      ),
      event(23, ofType(school), say('Zoo trip', '遠足'), say('Packed lunch', 'お弁当')),
    ],
  };
}
