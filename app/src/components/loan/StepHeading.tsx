import { useT } from '../../i18n';
import { LOAN_STEPS, type LoanStep } from '../../utils/loans';
import { Stack, StepProgress, Text } from '../ui';

interface StepHeadingProps {
  step: LoanStep;
  title?: string;
  text?: string;
}

export function StepHeading({ step, title, text }: StepHeadingProps) {
  const t = useT();
  return (
    <Stack gap="lg">
      <StepProgress step={LOAN_STEPS.indexOf(step) + 1} total={LOAN_STEPS.length} />
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title ?? t(`loan.${step}.title`)}
        </Text>
        {text ? <Text color="secondary">{text}</Text> : null}
      </Stack>
    </Stack>
  );
}
