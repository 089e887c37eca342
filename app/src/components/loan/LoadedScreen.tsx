import type { ComponentProps } from 'react';

import { Loaded, Screen } from '../ui';

/** `Loaded`, for content that brings its own `Screen` because its pinned bar needs the data. */
export function LoadedScreen<Data>(props: ComponentProps<typeof Loaded<Data>>) {
  if (props.query.data !== undefined) return props.children(props.query.data);
  return (
    <Screen>
      <Loaded {...props} />
    </Screen>
  );
}
