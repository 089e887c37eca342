import type { photos as english } from '../en/photos';
import type { Russian } from '../translation';

export const photos: Russian<typeof english> = {
  library: 'Выбрать фото',
  camera: 'Сделать фото',
  numbered: 'Фото {{number}}',
  remove: 'Удалить фото {{number}}',
  uploading: 'Загружаем…',
  retry: 'Загрузить ещё раз',
  discard: 'Не загружать это фото',
  reload: 'Фото не загрузилось. Повторить',
  full: 'Максимум — {{max}} фото. Чтобы добавить новое, удалите лишнее.',
  settleFailed: 'Чтобы продолжить, повторите загрузку или уберите фото с ошибкой.',
  errors: {
    not_a_photo: 'Это не фотография. Выберите файл JPEG, PNG или WebP.',
    photo_too_many_pixels: 'В этом фото больше 50 мегапикселей. Выберите снимок поменьше.',
    photo_access_denied: 'Разрешите доступ к камере и фото в настройках телефона.',
    camera_unavailable: 'Камера недоступна. Выберите готовое фото.',
    photo_picker_failed: 'Не удалось получить фото. Попробуйте ещё раз или выберите другое.',
    photos_left_out: 'Все фото не поместились, добавлены только первые.',
  },
};
