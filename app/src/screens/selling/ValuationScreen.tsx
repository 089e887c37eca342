import { useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';

import { CarStep, PhotosStep, WearStep } from '../../components/selling/ValuationSteps';
import { WriteError } from '../../components/shell/WriteError';
import { Button, Buttons, Card, Screen, Stack, StepProgress, Text } from '../../components/ui';
import { useBackButton } from '../../hooks/backButton';
import { useValueCar } from '../../hooks/selling';
import { useValuationForm } from '../../hooks/valuationForm';
import { useT } from '../../i18n';
import type { TabProps } from '../../navigation/types';
import { valuationDraft } from '../../services/valuationDraft';

const STEPS = [
  { name: 'car', fields: ['make', 'model', 'trim', 'year'] },
  { name: 'wear', fields: ['mileageKm', 'owners', 'condition', 'accidents'] },
  { name: 'photos', fields: ['vin', 'photos'] },
] as const;

export function ValuationScreen({ navigation }: TabProps<'Sell'>) {
  const [draftNumber, setDraftNumber] = useState(0);
  return (
    <Questionnaire
      key={draftNumber}
      onMyCars={() => navigation.navigate('SellRequests')}
      onValued={requestId => {
        navigation.navigate('SellRequest', { requestId });
        valuationDraft.discard();
        setDraftNumber(draftNumber + 1);
      }}
    />
  );
}

interface QuestionnaireProps {
  onMyCars: () => void;
  onValued: (requestId: string) => void;
}

function Questionnaire({ onMyCars, onValued }: QuestionnaireProps) {
  const t = useT();
  const [position, setPosition] = useState(0);
  const [uploading, setUploading] = useState(false);
  const step = STEPS[position] ?? STEPS[0];
  const isLast = position === STEPS.length - 1;
  const form = useValuationForm();
  const value = useValueCar({ inline: true, onSuccess: request => onValued(request.id) });

  function goBack() {
    if (!uploading) setPosition(position - 1);
  }
  useBackButton(position > 0, goBack);

  function advance(errors: FieldErrors = {}) {
    if (isLast || step.fields.some(field => field in errors)) return;
    // The later steps have not been seen yet, so they should not open with complaints.
    form.reset(undefined, { keepValues: true, keepDefaultValues: true });
    setPosition(position + 1);
  }
  const submit = form.handleSubmit(answers => (isLast ? value.run(answers) : advance()), advance);

  return (
    <Screen
      // Each step opens scrolled to its top.
      key={step.name}
      title={t('shell.tabs.Sell')}
      action={
        <Button
          variant="secondary"
          icon="car-outline"
          label={t('selling.myCars')}
          onPress={onMyCars}
        />
      }
      footer={
        <>
          {isLast && <WriteError write={value} onRetry={submit} />}
          <Buttons>
            {position > 0 && (
              <Button
                large
                variant="neutral"
                label={t('common.back')}
                disabled={uploading}
                onPress={goBack}
              />
            )}
            <Button
              large
              label={t(isLast ? 'selling.getEstimate' : 'common.continue')}
              busy={value.isPending}
              disabled={uploading}
              onPress={submit}
            />
          </Buttons>
        </>
      }
    >
      <StepProgress step={position + 1} total={STEPS.length} />
      <Stack gap="xs">
        <Text role="heading" variant="heading">
          {t(`selling.steps.${step.name}`)}
        </Text>
        {position === 0 && <Text color="secondary">{t('selling.promise')}</Text>}
      </Stack>
      <Card>
        <FormProvider {...form}>
          <Stack gap="lg">
            {step.name === 'car' && <CarStep />}
            {step.name === 'wear' && <WearStep />}
            {step.name === 'photos' && <PhotosStep onPendingChange={setUploading} />}
          </Stack>
        </FormProvider>
      </Card>
    </Screen>
  );
}
