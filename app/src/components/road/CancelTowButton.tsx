import { useT } from '../../i18n';
import { ConfirmButton } from '../ui';

interface CancelTowButtonProps {
  /** What cancelling means for whoever presses it. */
  message: string;
  busy: boolean;
  onPress: () => void;
}

export function CancelTowButton({ message, ...button }: CancelTowButtonProps) {
  const t = useT();
  return (
    <ConfirmButton
      {...button}
      label={t('road.tow.cancel')}
      variant="neutral"
      question={{
        message,
        title: t('road.tow.cancelQuestion'),
        confirmLabel: t('road.tow.cancelConfirm'),
        cancelLabel: t('road.tow.keep'),
        destructive: true,
      }}
    />
  );
}
