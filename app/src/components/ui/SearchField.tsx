import { useState } from 'react';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { useT } from '../../i18n';
import { radius, size, space, themed, useColors } from '../../theme';
import { IconButton } from './Button';
import { useFieldStyles } from './Field';
import { Icon } from './Icon';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: SearchFieldProps) {
  const t = useT();
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, focused && fieldStyles.focused, style]}>
      <Icon name="magnify" color="onMuted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onMuted}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={fieldStyles.input}
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const useStyles = themed(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.field,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
}));
