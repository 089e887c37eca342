export const NAME = 'Тестов Тест Тестович';

const updated = update => ({ date: { update } });
const person = { name: NAME, type: 'PERSON', dob: '1980-01-01' };
const pledgeEvent = (number, event, in_pledge) => ({
  number,
  date: { event },
  in_pledge,
  pledgors: [person],
});
const restriction = (number, start, end) => ({
  date: { start, end },
  restrict: { number, reason: `Должник ${NAME}`, contact: NAME },
});

/** A made-up report in the vendor's shape. Its `count` fields are wrong, as real ones can be. */
export function avtocodReport(vin?: string) {
  return {
    identifiers: { vehicle: { vin } },
    accidents: {
      has_accidents: true,
      history: {
        ...updated('2025-03-10 08:00:00'),
        count: 0,
        items: [
          {
            number: '500012345',
            accident: { date: '2021-06-04 17:40:00' },
            damage: { points: [4, 5], codes: [] },
            other_participants: [{ number: '500012345', damage: { points: [15] } }],
          },
        ],
      },
      insurance: {
        ...updated('2025-03-09 08:00:00'),
        items: [
          { date: { event: '2021-06-04 00:00:00' } },
          { date: { event: '2023-01-20 00:00:00' } },
        ],
      },
    },
    pledges: {
      ...updated('2025-03-11 09:30:00'),
      items: [
        pledgeEvent('2019-003-111222-333/2', '2022-05-05 00:00:00', false),
        pledgeEvent('2019-003-111222-333/1', '2019-04-04 00:00:00', true),
        pledgeEvent('2024-008-444555-666', '2024-02-02 00:00:00', true),
      ],
    },
    restrictions: {
      registration_actions: {
        ...updated('2025-03-10 08:00:00'),
        has_restrictions: true,
        items: [restriction('R-2', '2024-09-01 00:00:00', null)],
      },
      registration_actions_archive: {
        items: [
          restriction('R-1', '2020-01-15 00:00:00', '2020-03-01 00:00:00'),
          restriction('R-2', '2024-09-01 00:00:00', null),
        ],
      },
    },
    stealings: {
      ...updated('2025-03-10 08:00:00'),
      is_wanted: false,
      items: [{ date: { stealing: '2020-08-08 00:00:00' } }],
    },
    mileages: {
      items: [
        {
          date: { event: '2020-05-01 00:00:00' },
          mileage: 21_000,
          actuality: { date: '2025-02-01 00:00:00' },
        },
        {
          date: { event: '2021-05-01 00:00:00' },
          mileage: 0,
          actuality: { date: '2025-03-01 00:00:00' },
        },
      ],
    },
    service_history: {
      ...updated('2025-03-01 00:00:00'),
      items: [
        { type: 'SALE', date: { end: '2019-04-01 00:00:00' }, service: { content: [] } },
        {
          type: 'SERVICE',
          date: { start: null, end: '2022-04-12 00:00:00' },
          service: { content: ['Замена масла', 'Замена фильтра'] },
          vehicle: { mileage: 48_000 },
        },
      ],
    },
    ownership: {
      history: {
        ...updated('2025-03-10 08:00:00'),
        items: [
          {
            date: { start: '2019-04-03 00:00:00', end: null },
            owner: { type: 'LEGAL', company: { name: `ИП ${NAME}` } },
          },
        ],
      },
    },
    taxi: {
      used_in_taxi: true,
      history: {
        items: [
          {
            date: {
              start: '2023-01-01 00:00:00',
              end: '2098-01-01 00:00:00',
              actual: '2025-03-01 00:00:00',
            },
          },
        ],
      },
    },
  };
}
