import type { ConsentText } from '@car-marketplace/contract/loans/records';
import {
  CODE_LIFE_SECONDS,
  ERASE_AFTER_DAYS,
  MAX_CODE_ATTEMPTS,
} from '@car-marketplace/contract/loans/limits';
import { secondsInMinute } from 'date-fns/constants';

const CODE_MINUTES = CODE_LIFE_SECONDS / secondsInMinute;

function paragraphs(...texts: string[]): string {
  return texts.join('\n\n');
}

/** Raise a consent's version with any change to its text. Evidence keeps the text as accepted. */
export const CONSENT_TEXTS: ConsentText[] = [
  {
    kind: 'personal_data',
    version: '1',
    title: {
      en: 'Consent to the processing of personal data',
      ru: 'Согласие на обработку персональных данных',
    },
    text: {
      en: paragraphs(
        'I allow the dealership network that runs this app to process my personal data in order to consider my car loan application, and to make and perform the loan contract.',
        'The data are my name, date of birth, passport details, taxpayer number (INN), phone number, employment, income and loan payments, and the network address and device from which I apply.',
        'They may be collected, recorded, stored, updated, used and erased by automated means, and passed to the lender whose offer I choose. I agree that offers are worked out automatically, and I may object to the result at any dealership. The data are not used for advertising.',
        `If I do not sign a contract, the data are erased ${ERASE_AFTER_DAYS} days after the application ends. If I do, they are kept for as long as the law requires the contract to be kept.`,
        'I can take this consent back before signing by withdrawing the application or deleting my account.',
      ),
      ru: paragraphs(
        'Я разрешаю дилерской сети, которой принадлежит это приложение, обрабатывать мои персональные данные, чтобы рассмотреть заявку на автокредит, заключить и исполнить кредитный договор.',
        'К этим данным относятся фамилия, имя и отчество, дата рождения, паспортные данные, ИНН, номер телефона, сведения о занятости, доходе и платежах по кредитам, а также сетевой адрес и устройство, с которых подана заявка.',
        'Данные можно собирать, записывать, хранить, уточнять, использовать и уничтожать с помощью средств автоматизации, а также передавать кредитору, предложение которого я выберу. Я соглашаюсь с тем, что предложения рассчитываются автоматически, и могу оспорить результат в любом автосалоне сети. Для рекламы данные не используются.',
        `Если я не подпишу договор, данные будут уничтожены через ${ERASE_AFTER_DAYS} дней после закрытия заявки. Если подпишу, они хранятся столько, сколько закон требует хранить договор.`,
        'До подписания я могу отозвать согласие: для этого достаточно отозвать заявку или удалить аккаунт.',
      ),
    },
  },
  {
    kind: 'credit_bureau',
    version: '1',
    title: {
      en: 'Consent to a credit history check',
      ru: 'Согласие на запрос кредитной истории',
    },
    text: {
      en: paragraphs(
        'I allow the lender whose offer I choose to obtain my credit report from any credit bureau, under Federal Law 218-FZ "On Credit Histories", in order to make and perform a car loan contract.',
        'This consent lasts six months. If I sign a contract in that time, it lasts until the contract ends.',
      ),
      ru: paragraphs(
        'Я разрешаю кредитору, предложение которого я выберу, получить мой кредитный отчёт в любом бюро кредитных историй по Федеральному закону № 218-ФЗ «О кредитных историях», чтобы заключить и исполнить договор автокредита.',
        'Согласие действует шесть месяцев. Если за это время я подпишу договор, оно действует до окончания договора.',
      ),
    },
  },
  {
    kind: 'e_signature',
    version: '1',
    title: {
      en: 'Agreement on signing with an SMS code',
      ru: 'Соглашение о простой электронной подписи',
    },
    text: {
      en: paragraphs(
        'I agree that a one-time code, sent by SMS to the phone number of my account and entered in the app, is my simple electronic signature under Federal Law 63-FZ "On Electronic Signatures". A contract signed with it is equal to one signed by hand.',
        'The signer is the person who passed the government portal for this application and entered the code. A code signs only the one contract that its message names. It signs nothing else and orders no other service.',
        `A code works once and for ${CODE_MINUTES} minutes. After ${MAX_CODE_ATTEMPTS} wrong codes the application closes.`,
        'I will keep the code secret, also from staff of the dealership and the lender, and will tell the dealership at once if I lose control of my phone number.',
      ),
      ru: paragraphs(
        'Я соглашаюсь с тем, что одноразовый код, отправленный в СМС на номер моего аккаунта и введённый в приложении, является моей простой электронной подписью по Федеральному закону № 63-ФЗ «Об электронной подписи». Подписанный им договор равнозначен договору, подписанному собственноручно.',
        'Подписавшим считается тот, кто подтвердил личность через Госуслуги для этой заявки и ввёл код. Код подписывает только договор, названный в сообщении. Никакие другие документы и услуги им не оформляются.',
        `Код действует один раз в течение ${CODE_MINUTES} минут. После ${MAX_CODE_ATTEMPTS} неверных кодов заявка закрывается.`,
        'Я обязуюсь хранить код в тайне, в том числе от сотрудников автосалона и кредитора, и сразу сообщить автосалону, если потеряю доступ к своему номеру.',
      ),
    },
  },
];
