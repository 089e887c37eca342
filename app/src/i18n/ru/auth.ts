import type { auth as english } from '../en/auth';
import type { Russian } from '../translation';

export const auth: Russian<typeof english> = {
  title: 'Войти',
  heading: 'Вход',
  phoneTitle: 'Войдите, чтобы продолжить',
  phoneHint: 'Пришлём код в СМС. Если вы здесь впервые, создадим аккаунт.',
  phone: 'Номер телефона',
  getCode: 'Получить код',
  codeTitle: 'Введите код',
  codeHint: 'Мы отправили его на {{phone}}',
  code: 'Код из СМС',
  resendIn: 'Новый код можно запросить через {{time}}',
  resend: 'Отправить новый код',
  resent: 'Новый код отправлен',
  errors: {
    wrong_code: 'Неверный код. Сверьте его с СМС и попробуйте снова.',
    code_expired: 'Этот код больше не действует. Запросите новый.',
    session_ended: 'Сеанс завершён. Войдите снова.',
    account_in_use: 'У вас есть незавершённый кредит или ставка.',
  },
  changePhone: 'Изменить номер',
};
