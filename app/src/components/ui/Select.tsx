import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n';
import { size, space } from '../../theme';
import { RowGroup } from './Card';
import type { ChoiceProps, Option } from './Chips';
import { PickerField } from './Field';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SEARCHABLE_FROM = 9;

const fold = (text: string) => text.trim().toLowerCase().replace(/ё/g, 'е');

interface ListChoiceProps<Value> extends ChoiceProps<Value> {
  /** Offers the searched text itself, for a list that may lack the answer. */
  typing?: { hint: string; option: (typed: string) => Option<Value> };
}

interface OptionSheetProps<Value> extends ListChoiceProps<Value> {
  visible: boolean;
  onClose: () => void;
}

/** One choice from a list, which can be searched once it is long. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { visible, label, options, typing, value, onChange, onClose } = props;
  const t = useT();
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCHABLE_FROM || typing !== undefined;
  const matches = options.filter(option => fold(option.label).includes(fold(query)));
  const isNew = fold(query) !== '' && !matches.some(option => fold(option.label) === fold(query));
  const found = typing && isNew ? [...matches, typing.option(query.trim())] : matches;

  function close() {
    setQuery('');
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={label}
      onClose={close}
      tall={searchable}
      header={
        searchable && <SearchField label={t('common.search')} value={query} onChange={setQuery} />
      }
    >
      {(typing ?? found.length === 0) && (
        <Text color="secondary">{typing?.hint ?? t('common.nothingFound')}</Text>
      )}
      {found.length > 0 && (
        <View role="radiogroup" aria-label={label}>
          <RowGroup>
            {found.map(option => (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={option.value === value}
                style={styles.option}
                onPress={() => {
                  onChange(option.value);
                  close();
                }}
              >
                <Text variant={option.value === value ? 'strong' : 'body'} style={styles.label}>
                  {option.label}
                </Text>
                {option.value === value && <Icon name="check" color="accent" />}
              </Touchable>
            ))}
          </RowGroup>
        </View>
      )}
    </Sheet>
  );
}

export interface SelectProps<Value> extends ListChoiceProps<Value> {
  placeholder?: string;
  disabled?: boolean;
}

export function Select<Value>({ placeholder, disabled, ...choice }: SelectProps<Value>) {
  const t = useT();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <PickerField
        label={choice.label}
        hint={choice.hint}
        error={choice.error}
        shown={choice.options.find(option => option.value === choice.value)?.label}
        placeholder={placeholder ?? t('common.choose')}
        icon="chevron-down"
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <OptionSheet {...choice} visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.field,
    paddingVertical: space.sm,
  },
  label: { flex: 1 },
});
