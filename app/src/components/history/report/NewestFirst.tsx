import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useT } from '../../../i18n';
import { Button } from '../../ui';

const MORE_AT_A_TIME = 50;

interface NewestFirstProps<Item> {
  /** Oldest first, as a report lists them. */
  items: readonly Item[];
  atFirst: number;
  children: (item: Item, isLast: boolean) => ReactNode;
}

/** The latest few of a list, and the rest on request, so that a long history opens at once. */
export function NewestFirst<Item>({ items, atFirst, children }: NewestFirstProps<Item>) {
  const t = useT();
  const [asked, setAsked] = useState(atFirst);
  // A button that hides one row takes as much room as the row.
  const count = items.length <= asked + 1 ? items.length : asked;
  const shown = items.slice(items.length - count).reverse();
  return (
    <View>
      {shown.map((item, position) => children(item, position === count - 1))}
      {count < items.length && (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('history.showMore', { count: items.length - count })}
          onPress={() => setAsked(asked + MORE_AT_A_TIME)}
        />
      )}
    </View>
  );
}
