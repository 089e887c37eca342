import type { ReactNode } from 'react';

import { space, themed } from '../../../theme';
import { Stack, Text } from '../../ui';

/** One entry of a topic's card, under a line. */
export function Finding({ children }: { children: ReactNode }) {
  return (
    <Stack gap="xs" style={useStyles().finding}>
      {children}
    </Stack>
  );
}

/** A date, a number or a source, in small print. */
export function Footnote({ children }: { children: string }) {
  return (
    <Text variant="caption" color="secondary" style={useStyles().footnote}>
      {children}
    </Text>
  );
}

const useStyles = themed(colors => ({
  finding: { paddingVertical: space.md, borderTopWidth: 1, borderColor: colors.border },
  footnote: { fontWeight: '400' },
}));
