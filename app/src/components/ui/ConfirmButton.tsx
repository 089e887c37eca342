import { type ComponentProps, useState } from 'react';

import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmButtonProps extends ComponentProps<typeof Button> {
  /** Without one, it acts at once. */
  question?: Pick<
    ComponentProps<typeof ConfirmDialog>,
    'title' | 'message' | 'confirmLabel' | 'cancelLabel' | 'destructive'
  >;
}

/** A button that asks first. The question closes on a yes, and the button shows the progress. */
export function ConfirmButton({ question, onPress, ...button }: ConfirmButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={question ? () => setAsking(true) : onPress} />
      {question && (
        <ConfirmDialog
          {...question}
          visible={asking}
          onCancel={() => setAsking(false)}
          onConfirm={() => {
            setAsking(false);
            onPress();
          }}
        />
      )}
    </>
  );
}
