import type { ConsentText } from '@car-marketplace/contract/loans/records';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { ApplicationControl } from '../../hooks/applicationForm';
import { useLanguage, useT } from '../../i18n';
import { useLargeText } from '../../theme';
import { Button, Card, Checkbox, FieldNote, Row, Sheet, Stack, Text } from '../ui';

interface ConsentsProps {
  control: ApplicationControl;
  texts: readonly ConsentText[];
}

export function Consents({ control, texts }: ConsentsProps) {
  const t = useT();
  const largeText = useLargeText();
  const Line = largeText ? Stack : Row;
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'consents' });
  const [reading, setReading] = useState<ConsentText>();

  function toggle(kind: string, given: boolean) {
    const others = field.value.filter(other => other !== kind);
    field.onChange(given ? [...others, kind] : others);
  }

  return (
    <Card>
      <FieldNote error={fieldState.error && t('loan.form.consentsNeeded')} />
      <Stack gap="xs">
        {texts.map(consent => (
          <Line key={consent.kind} gap="xs">
            <Stack grow={!largeText}>
              <Checkbox
                label={t(`loan.form.consents.${consent.kind}`)}
                value={field.value.includes(consent.kind)}
                onChange={given => toggle(consent.kind, given)}
              />
            </Stack>
            <Button
              variant="plain"
              label={t('loan.form.read')}
              aria-label={`${t('loan.form.read')}: ${consent.title[language]}`}
              onPress={() => setReading(consent)}
            />
          </Line>
        ))}
      </Stack>
      {reading && (
        <Sheet visible title={reading.title[language]} onClose={() => setReading(undefined)}>
          <Text selectable>{reading.text[language]}</Text>
          <Text variant="caption" color="secondary">
            {t('loan.form.version', { version: reading.version })} {t('loan.binding')}
          </Text>
        </Sheet>
      )}
    </Card>
  );
}
