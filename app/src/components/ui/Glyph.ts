import { createIconSet } from '@react-native-vector-icons/common';

import glyphs from './glyphs.json';

/** Material Design Icons' font, with the names of the icons in use in place of all 7,000. */
export const Glyph = createIconSet(glyphs, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});
