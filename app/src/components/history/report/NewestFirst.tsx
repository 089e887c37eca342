import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useT } from '../../../i18n';
import { Button } from '../../ui';

const MORE_AT_A_TIME = 50;

interface NewestFirstProps<Item> {
  /** Oldest first, as a report lists them. */
  items: readonly Item[];
  atFirst: number;
  /** Never folded away, however old. */
  pinned?: readonly Item[];
  children: (item: Item, isLast: boolean) => ReactNode;
}

/** The latest few of a list, and the rest on request, so that a long history opens at once. */
export function NewestFirst<Item>({
  items,
  atFirst,
  pinned = [],
  children,
}: NewestFirstProps<Item>) {
  const t = useT();
  const [asked, setAsked] = useState(atFirst);
  const unfolded = items.filter(
    (item, position) => position >= items.length - asked || pinned.includes(item),
  );
  // A button that hides one row takes as much room as the row.
  const shown = (items.length - unfolded.length > 1 ? unfolded : [...items]).reverse();
  const count = shown.length;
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
