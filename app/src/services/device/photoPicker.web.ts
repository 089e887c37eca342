import type { pickPhotos as pickOnPhone } from './photoPicker';

// Not the library's own web version, whose camera loads a stylesheet from another site.
export const pickPhotos: typeof pickOnPhone = (origin, limit) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = origin === 'library' && limit > 1;
    if (origin === 'camera') input.setAttribute('capture', 'environment');

    const finish = () => {
      resolve(Array.from(input.files ?? [], file => URL.createObjectURL(file)));
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari drops the events of an input that is not in the page.
    input.hidden = true;
    document.body.append(input);
    input.click();
  });
