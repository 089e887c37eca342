import type { SellRequest } from '@car-marketplace/contract/selling/records';

import { useFormat, useT } from '../../i18n';
import { Stack, Text } from '../ui';

/** `prominent` while it is the only price that the seller has. */
export function Estimate({ request, prominent }: { request: SellRequest; prominent?: boolean }) {
  const t = useT();
  const format = useFormat();
  const { estimateMinRub: min, estimateMaxRub: max, salesCount } = request;
  const hasRange = min !== null && max !== null;
  return (
    <Stack gap="xs">
      {hasRange && (
        <Text variant="label" color="secondary">
          {t('selling.preliminary')}
        </Text>
      )}
      <Text variant={prominent ? 'title' : 'strong'} color={prominent ? 'accent' : 'text'}>
        {hasRange ? `${format.number(min)} – ${format.rub(max)}` : t('selling.afterDiagnostic')}
      </Text>
      <Text variant="small" color="secondary">
        {hasRange ? t('selling.basis', { count: salesCount }) : t('selling.tooFewSales')}
      </Text>
    </Stack>
  );
}
