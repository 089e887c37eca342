import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useT } from '../../i18n';
import { ConfirmDialog } from '../ui';

/** Asks before the user goes back from a form. Leaving by `replace` or `popTo` is never stopped. */
export function LeaveQuestion({ unsaved }: { unsaved: boolean }) {
  const t = useT();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setLeaving(action);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmDialog
      visible={leaving !== undefined}
      destructive
      title={t('shell.leaveQuestion')}
      message={t('shell.leaveHint')}
      confirmLabel={t('shell.leave')}
      cancelLabel={t('shell.stay')}
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onCancel={() => setLeaving(undefined)}
    />
  );
}
