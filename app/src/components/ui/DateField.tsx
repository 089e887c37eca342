import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useFormat, useLanguage, useT } from '../../i18n';
import { useColors } from '../../theme';
import { type FieldProps, PickerField } from './Field';

/** Days are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (day: string) => void;
  min?: string;
  max?: string;
}

export function DateField({ value, onChange, min, max, ...field }: DateFieldProps) {
  const t = useT();
  const format = useFormat();
  const language = useLanguage();
  const colors = useColors();
  const [shown, setShown] = useState<Date | null>(null);
  return (
    <View>
      <PickerField
        {...field}
        shown={value ? format.date(value) : undefined}
        placeholder={t('common.choose')}
        icon="calendar-outline"
        onPress={() => setShown(shown ? null : value ? parseISO(value) : new Date())}
      />
      {shown && (
        <DateTimePicker
          value={shown}
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          accentColor={colors.accent}
          minimumDate={min ? parseISO(min) : undefined}
          maximumDate={max ? parseISO(max) : undefined}
          onDismiss={() => setShown(null)}
          onValueChange={(_event, date) => {
            setShown(null);
            onChange(formatISO(date, { representation: 'date' }));
          }}
        />
      )}
    </View>
  );
}
