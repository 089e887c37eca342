import type { searches as english } from '../en/searches';
import type { Russian } from '../translation';

export const searches: Russian<typeof english> = {
  title: 'Сохранённые поиски',
  save: 'Сохранить поиск',
  saved: 'Поиск сохранён. Сообщим о новых автомобилях.',
  view: 'Открыть',
  allCars: 'Все автомобили',
  open: 'Показать',
  alerts: 'Уведомления',
  alertsHint: 'О новых автомобилях, не чаще раза в час',
  muted: 'Уведомления по сохранённым поискам выключены в настройках и приходить не будут.',
  deleteQuestion: 'Удалить этот поиск?',
  deleteConfirm: 'Удалить поиск',
  deleted: 'Поиск удалён',
  empty: 'Нет сохранённых поисков',
  emptyHint: 'Задайте фильтры в каталоге и нажмите «Сохранить поиск», чтобы узнавать о новинках.',
  errors: {
    too_many_searches: 'Можно хранить не больше {{limit}} поисков. Удалите лишний в профиле.',
  },
};
