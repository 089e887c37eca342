import { PUSH_TOPICS, type PushTopic } from '@car-marketplace/contract/notifications/records';

import { Button, Loaded, Notice, RowGroup, Screen, SwitchRow } from '../../components/ui';
import { usePushSettings, useSwitchTopic, useTestNotification } from '../../hooks/notifications';
import { useT } from '../../i18n';

export function NotificationSettingsScreen() {
  const t = useT();
  const settings = usePushSettings();
  const sendTest = useTestNotification();
  return (
    <Screen>
      <Loaded query={settings}>
        {switches => (
          <RowGroup>
            {PUSH_TOPICS.map(topic => (
              <TopicSwitch key={topic} topic={topic} isOn={switches[topic]} />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Notice text={t('notifications.onlyWhileOpen')} />
      <Button
        variant="secondary"
        icon="bell-ring-outline"
        label={t('notifications.test.send')}
        onPress={sendTest}
      />
    </Screen>
  );
}

function TopicSwitch({ topic, isOn }: { topic: PushTopic; isOn: boolean }) {
  const t = useT();
  const change = useSwitchTopic(topic);
  return (
    <SwitchRow
      label={t(`notifications.topics.${topic}`)}
      hint={t(`notifications.hints.${topic}`)}
      value={change.isPending ? !isOn : isOn}
      onChange={change.run}
    />
  );
}
