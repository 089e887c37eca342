import { ScrollView, View } from 'react-native';

import { radius, size, space, themed } from '../../theme';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  'aria-label'?: string;
}

export function Chip({ label, selected = false, icon, role = 'button', ...rest }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      {...rest}
      feedback="shrink"
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** One choice among chips, without a visible label. */
export function ChipGroup<Value>(props: ChoiceProps<Value> & { scroll?: boolean }) {
  const { label, options, value, onChange, scroll } = props;
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !scroll && styles.wrap]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {group}
    </ScrollView>
  );
}

export function ChoiceField<Value>(props: ChoiceProps<Value>) {
  return (
    <Field label={props.label} hint={props.hint} error={props.error}>
      <ChipGroup {...props} />
    </Field>
  );
}

const useStyles = themed(colors => ({
  target: {
    justifyContent: 'center',
    minHeight: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.target,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderWidth: 1,
    borderColor: colors.border,
    // A pill on one line, and still clear of its words on several.
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wrap: { flexWrap: 'wrap' },
  // The strip scrolls under the gutters of whatever holds it.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  stripContent: { paddingHorizontal: space.gutter },
}));
