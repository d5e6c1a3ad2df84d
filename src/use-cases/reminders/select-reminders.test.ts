import * as fc from 'fast-check';

import { buildRepeatRule } from '../../../test/build-task';
import { createTestServices } from '../../../test/create-test-services';
import { insertTask } from '../../../test/insert-records';
import { mergeEarliestReminders, type Reminder } from '../../domain/reminder-times';
import { addDays, MINUTES_PER_DAY, MS_PER_DAY, MS_PER_MINUTE } from '../../domain/time';
import { selectReminders } from './select-reminders';

const START_DATE = '2027-03-10';
const START_TIME = Date.parse(`${START_DATE}T12:00Z`);
const LIMIT = 3;

const taskArbitrary = fc
  .record({
    dayOffset: fc.integer({ min: -5, max: 25 }),
    minuteOfDay: fc.option(fc.nat(MINUTES_PER_DAY - 1), { freq: 2 }),
    remindOffsetMin: fc.constantFrom(0, 60, MINUTES_PER_DAY),
    earlyReminderOffsetsMin: fc.subarray([7 * MINUTES_PER_DAY, 30 * MINUTES_PER_DAY]),
    snoozedUntil: fc.constantFrom(null, null, null, START_TIME + 3 * MS_PER_DAY),
    isRepeating: fc.boolean(),
  })
  .map(({ dayOffset, minuteOfDay, isRepeating, ...values }) => {
    const date = addDays(START_DATE, dayOffset);
    const deadline =
      minuteOfDay === null ? { dueDate: date } : { dueAt: Date.parse(date) + minuteOfDay * MS_PER_MINUTE };
    return (id: string) => ({
      ...values,
      ...deadline,
      id,
      repeatRule: isRepeating ? buildRepeatRule(date, { seriesId: id }) : null,
    });
  });

const timeZoneArbitrary = fc.constantFrom(
  'Asia/Tehran',
  'Europe/London',
  'America/Los_Angeles',
  'Pacific/Auckland',
);

function formatReminder({ id, triggerAt }: Reminder) {
  return `${id} at ${triggerAt}`;
}

it('selects the same reminders as a calculation over all tasks', async () => {
  const property = fc.asyncProperty(
    fc.array(taskArbitrary, { minLength: 15 }),
    timeZoneArbitrary,
    async (builders, timeZone) => {
      const services = await createTestServices();
      const tasks = builders.map((buildValues, index) => insertTask(services, buildValues(`task-${index}`)));
      services.clock.setTime(new Date(START_TIME).toISOString());
      services.clock.setTimeZone(timeZone);
      const isEligible = ({ triggerAt }: Reminder) => triggerAt > START_TIME;

      const expectedReminders = tasks.reduce<readonly Reminder[]>(
        (selected, task) => mergeEarliestReminders(selected, task, { timeZone, limit: LIMIT, isEligible }),
        [],
      );

      const reminders = selectReminders(services.database, services.clock.getNow(), LIMIT, isEligible);

      expect(reminders.map(formatReminder)).toEqual(expectedReminders.map(formatReminder));
    },
  );
  await fc.assert(property, { numRuns: 25 });
});
