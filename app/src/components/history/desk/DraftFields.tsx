import type { HistoryCheck } from '@car-marketplace/contract/history/checks';
import { DAMAGE_CODES, DAMAGE_PLACES } from '@car-marketplace/contract/history/damage';
import { OWNER_KINDS, USAGE_KINDS } from '@car-marketplace/contract/history/values';
import { LEGAL_RISK_TYPES } from '@car-marketplace/contract/history/verdicts';
import { type Control, useController, useWatch } from 'react-hook-form';

import { useFieldErrorText, useT } from '../../../i18n';
import {
  Chip,
  Field,
  FormAmount,
  FormChoice,
  FormDate,
  FormText,
  type Option,
  Row,
} from '../../ui';
import type { Draft } from './draft';

interface FieldsProps {
  control: Control<Draft, unknown, HistoryCheck>;
}

interface SeveralOfProps extends FieldsProps {
  name: 'sections' | 'damageCodes';
  label: string;
  options: Option<string>[];
}

function SeveralOf({ control, name, label, options }: SeveralOfProps) {
  const { field, fieldState } = useController({ control, name });
  const error = useFieldErrorText()(fieldState.error?.message);
  const chosen: string[] = field.value;
  const toggle = (value: string) =>
    field.onChange(
      chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value],
    );
  return (
    <Field label={label} error={error}>
      <Row wrap gap="xs" role="group" aria-label={label}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

function ResultFields({ control }: FieldsProps) {
  const t = useT();
  return (
    <>
      <SeveralOf
        control={control}
        name="sections"
        label={t('historyDesk.form.sections')}
        options={(['accidents', ...LEGAL_RISK_TYPES, 'usage'] as const).map(value => ({
          value,
          label: t(`historyDesk.sections.${value}`),
        }))}
      />
      <FormChoice
        control={control}
        name="outcome"
        label={t('historyDesk.form.outcome')}
        hint={t('historyDesk.form.outcomeHint')}
        options={(['clear', 'unavailable'] as const).map(value => ({
          value,
          label: t(`history.states.${value}`),
        }))}
      />
    </>
  );
}

function PeriodFields({ control, kinds }: FieldsProps & { kinds: Option<string>[] }) {
  const t = useT();
  return (
    <>
      <FormChoice
        control={control}
        name="kind"
        label={t('historyDesk.form.type')}
        options={kinds}
      />
      <FormDate control={control} name="from" label={t('historyDesk.form.from')} />
      <FormDate control={control} name="to" label={t('historyDesk.form.to')} />
    </>
  );
}

/** The fields of the chosen kind of record. */
export function DraftFields({ control }: FieldsProps) {
  const t = useT();
  const record = useWatch({ control, name: 'record' });
  const date = <FormDate control={control} name="date" label={t('historyDesk.form.date')} />;
  const number = (
    <FormText
      control={control}
      name="number"
      label={t('historyDesk.form.number')}
      hint={t('historyDesk.form.numberHint')}
    />
  );
  switch (record) {
    case 'result':
      return <ResultFields control={control} />;
    case 'owners': {
      const kinds = OWNER_KINDS.map(value => ({
        value,
        label: t(`history.owners.kinds.${value}`),
      }));
      return <PeriodFields control={control} kinds={kinds} />;
    }
    case 'usage': {
      const kinds = USAGE_KINDS.map(value => ({ value, label: t(`history.usage.kinds.${value}`) }));
      return <PeriodFields control={control} kinds={kinds} />;
    }
    case 'accidents': {
      const places = DAMAGE_PLACES.map(place => ({
        value: DAMAGE_CODES[place],
        label: t(`history.accidents.places.${place}`),
      }));
      return (
        <>
          {date}
          {number}
          <SeveralOf
            control={control}
            name="damageCodes"
            label={t('historyDesk.form.damage')}
            options={places}
          />
        </>
      );
    }
    case 'service':
    case 'mileage':
      return (
        <>
          {date}
          <FormAmount
            control={control}
            name="mileageKm"
            label={t('historyDesk.form.mileageKm')}
            suffix={t('common.units.km')}
          />
          {record === 'service' && (
            <FormText
              multiline
              control={control}
              name="work"
              label={t('historyDesk.form.work')}
              hint={t('historyDesk.form.workHint')}
            />
          )}
        </>
      );
    default: {
      const states = [
        { value: true, label: t('history.legal.active') },
        { value: false, label: t('history.legal.lifted') },
      ];
      return (
        <>
          <FormChoice
            control={control}
            name="active"
            label={t('historyDesk.form.state')}
            options={states}
          />
          {date}
          {number}
        </>
      );
    }
  }
}
