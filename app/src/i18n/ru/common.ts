import type { common as english } from '../en/common';
import type { Russian } from '../translation';

export const common: Russian<typeof english> = {
  back: 'Назад',
  cancel: 'Отмена',
  close: 'Закрыть',
  continue: 'Продолжить',
  delete: 'Удалить',
  done: 'Готово',
  edit: 'Изменить',
  retry: 'Повторить',
  save: 'Сохранить',
  saved: 'Сохранено',
  yes: 'Да',
  no: 'Нет',
  any: 'Неважно',
  choose: 'Выберите',
  search: 'Поиск',
  clear: 'Очистить',
  loading: 'Загрузка',
  nothingFound: 'Ничего не нашлось. Попробуйте написать иначе.',
  loadFailed: 'Не удалось загрузить',
  step: 'Шаг {{step}} из {{total}}',
  units: { km: 'км', day: 'д', hour: 'ч', minute: 'мин' },
  errors: {
    unknown: 'Что-то пошло не так. Попробуйте ещё раз.',
    offline: 'Нет сети. Подключитесь и повторите.',
    network: 'Не удалось связаться с сервером. Проверьте подключение и повторите.',
    timeout: 'Сервер слишком долго не отвечает. Попробуйте ещё раз.',
  },
  fieldErrors: {
    invalid: 'Проверьте значение',
  },
};
