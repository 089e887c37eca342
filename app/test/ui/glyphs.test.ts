import allGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import glyphs from '../../src/components/ui/glyphs.json';

it('gives each icon the code that it has in the font', () => {
  expect(Object.keys(glyphs).filter(name => glyphs[name] !== allGlyphs[name])).toEqual([]);
});
