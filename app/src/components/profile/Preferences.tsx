import { useState } from 'react';

import { languagePreference, useT } from '../../i18n';
import { schemePreference } from '../../theme';
import { type Preference, usePreference } from '../../utils/preference';
import { type IconName, ListRow, OptionSheet, RowGroup } from '../ui';

interface PreferenceRowProps<Choice> {
  icon: IconName;
  title: string;
  preference: Preference<Choice>;
  nameOf: (choice: Choice) => string;
}

function PreferenceRow<Choice>({ icon, title, preference, nameOf }: PreferenceRowProps<Choice>) {
  const chosen = usePreference(preference);
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={nameOf(chosen)} onPress={() => setOpen(true)} />
      <OptionSheet
        visible={open}
        label={title}
        options={preference.choices.map(value => ({ value, label: nameOf(value) }))}
        value={chosen}
        onChange={preference.set}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

export function Preferences() {
  const t = useT();
  return (
    <RowGroup>
      <PreferenceRow
        icon="translate"
        title={t('profile.language')}
        preference={languagePreference}
        nameOf={choice => t(`profile.choices.${choice}`)}
      />
      <PreferenceRow
        icon="theme-light-dark"
        title={t('profile.theme')}
        preference={schemePreference}
        nameOf={choice => t(`profile.choices.${choice}`)}
      />
    </RowGroup>
  );
}
