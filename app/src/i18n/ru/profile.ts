import type { profile as english } from '../en/profile';
import type { Russian } from '../translation';

export const profile: Russian<typeof english> = {
  guestHint: 'Войдите, чтобы оформить кредит, продать машину или записаться в сервис.',
  addName: 'Укажите имя',
  details: 'Личные данные',
  name: 'Имя',
  city: 'Город',
  noCity: 'Не указан',
  cityHint: 'Карта откроется на нём, если геолокация выключена.',
  language: 'Язык',
  theme: 'Тема',
  choices: {
    system: 'Как на устройстве',
    en: 'English',
    ru: 'Русский',
    light: 'Светлая',
    dark: 'Тёмная',
  },
  staffMode: 'Режим сотрудника',
  signOut: 'Выйти',
  signOutQuestion: 'Выйти из аккаунта?',
  signOutHint: 'Ваши данные останутся в аккаунте и будут удалены с этого устройства.',
  signOutConfirm: 'Да, выйти',
  erase: 'Удалить аккаунт',
  eraseQuestion: 'Удалить аккаунт?',
  eraseHint:
    'Мы удалим ваши личные данные, автомобили, поиски и чаты. Подписанные кредитные договоры мы обязаны хранить. Отменить удаление нельзя.',
  eraseConfirm: 'Удалить навсегда',
  erased: 'Аккаунт удалён',
};
