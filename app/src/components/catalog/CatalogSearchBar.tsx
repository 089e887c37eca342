import { useEffect, useEffectEvent, useState } from 'react';

import { useSettled } from '../../hooks/settled';
import { useT } from '../../i18n';
import { radius, size, space, themed } from '../../theme';
import { Icon, Row, SearchField, Text, Touchable } from '../ui';
import { FilterSheet, type FiltersProps } from './FilterSheet';

export function CatalogSearchBar({ filters, onChange }: FiltersProps) {
  const t = useT();
  const styles = useStyles();
  const [text, setText] = useSearchText(filters.q ?? '', q => onChange({ ...filters, q }));
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(filters);
  const active = Object.keys(filters).filter(name => name !== 'q').length;

  return (
    <Row style={styles.bar}>
      <SearchField
        label={t('catalog.search')}
        value={text}
        onChange={setText}
        style={styles.field}
      />
      <Touchable
        feedback="shrink"
        aria-label={active ? t('catalog.filters.open', { active }) : t('catalog.filters.title')}
        style={styles.tile}
        onPress={() => {
          setDraft({ ...filters, q: text });
          setOpen(true);
        }}
      >
        <Icon name="tune-variant" color="onPrimary" />
        {active > 0 && (
          <Text variant="caption" color="page" allowFontScaling={false} style={styles.count}>
            {active}
          </Text>
        )}
      </Touchable>
      <FilterSheet
        visible={open}
        filters={draft}
        onChange={setDraft}
        onClose={() => setOpen(false)}
        onApply={() => {
          setOpen(false);
          onChange(draft);
        }}
      />
    </Row>
  );
}

/** The typed text: searched for after a pause, and replaced when another search is opened. */
function useSearchText(query: string, onSearch: (query: string) => void) {
  const [text, setText] = useState(query);
  const [seen, setSeen] = useState(query);
  const settled = useSettled(text).trim();
  if (query !== seen) {
    setSeen(query);
    if (query !== settled) setText(query);
  }

  const search = useEffectEvent((typed: string) => {
    if (typed !== query) onSearch(typed);
  });
  useEffect(() => search(settled), [settled]);
  return [text, setText] as const;
}

const useStyles = themed(colors => ({
  bar: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  field: { flex: 1 },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.field,
    height: size.field,
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  count: {
    position: 'absolute',
    top: -6,
    right: -6,
    overflow: 'hidden',
    minWidth: 22,
    borderWidth: 2,
    borderColor: colors.page,
    borderRadius: 11,
    backgroundColor: colors.text,
    lineHeight: 18,
    fontWeight: '700',
    textAlign: 'center',
  },
}));
