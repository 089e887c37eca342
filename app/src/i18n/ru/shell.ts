import type { shell as english } from '../en/shell';
import type { Russian } from '../translation';

export const shell: Russian<typeof english> = {
  tabs: {
    Catalog: 'Каталог',
    Sell: 'Продать',
    Service: 'Сервис',
    Chat: 'Чат',
    Profile: 'Профиль',
  },
  offline: 'Нет сети',
  offlineHint: 'Показаны сохранённые данные',
  crashed: 'Экран перестал работать',
  crashedHint: 'Всё, что вы уже отправили, сохранено.',
  staffOnly: 'Только для сотрудников',
  staffOnlyHint: 'Чтобы открыть раздел, войдите с рабочего номера.',
  leaveQuestion: 'Выйти без сохранения?',
  leaveHint: 'Введённые данные будут потеряны.',
  leave: 'Не сохранять',
  stay: 'Продолжить',
};
