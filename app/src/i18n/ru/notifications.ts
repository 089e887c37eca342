import type { notifications as english } from '../en/notifications';
import type { Russian } from '../translation';

export const notifications: Russian<typeof english> = {
  title: 'Настройки уведомлений',
  onlyWhileOpen:
    'Уведомления приходят, пока приложение открыто. Пропущенные появятся при следующем запуске.',
  topics: {
    searches: 'Сохранённые поиски',
    offers: 'Предложения о продаже',
    bookings: 'Записи',
    tows: 'Эвакуатор',
    chat: 'Ответы в чате',
    auctions: 'Итоги аукционов',
  },
  hints: {
    searches: 'Новые автомобили, не чаще раза в час по каждому поиску',
    offers: 'Когда мы предложим цену после диагностики',
    bookings: 'Когда визит подтвердят или отменят',
    tows: 'Когда эвакуатор выедет и прибудет',
    chat: 'Когда вам ответит эксперт',
    auctions: 'Когда завершатся торги с вашей ставкой',
  },
  test: {
    send: 'Проверить уведомления',
    title: 'Тестовое уведомление',
    body: 'На этом устройстве уведомления работают.',
  },
  searches: {
    title: 'Новое по вашему поиску',
    more_one: '{{carName}} и ещё {{count}} автомобиль',
    more_few: '{{carName}} и ещё {{count}} автомобиля',
    more_many: '{{carName}} и ещё {{count}} автомобилей',
    more_other: '{{carName}} и ещё {{count}} автомобиля',
  },
  offers: {
    title: 'Новое предложение по вашей машине',
    body: '{{carName}}: посмотрите условия и примите решение.',
  },
  bookings: { confirmed: 'Запись подтверждена', cancelled: 'Запись отменена' },
  tows: {
    assigned: 'Эвакуатор выехал',
    arrived: 'Эвакуатор на месте',
    done: 'Эвакуация завершена',
    cancelled: 'Вызов эвакуатора отменён',
    body: 'Подробности — в заявке.',
  },
  chatReply: 'Эксперт ответил',
  auctions: {
    won: { title: 'Вы выиграли аукцион', body: '{{carName}}: бронь за вами, цена — {{amount}}.' },
    lost: { title: 'Торги завершены', body: '{{carName}}: победила ставка {{amount}}.' },
  },
};
