import type { SellRequest } from '@car-marketplace/contract/selling/records';
import { StyleSheet } from 'react-native';

import { useT } from '../../i18n';
import { radius } from '../../theme';
import { StoredPhoto } from '../photos/StoredPhoto';
import { Card, LabelValue, Section } from '../ui';

export function SellerAnswers({ request: { answers, condition } }: { request: SellRequest }) {
  const t = useT();
  return (
    <Section title={t('selling.desk.answers')}>
      <Card>
        <LabelValue label={t('selling.owners')} value={String(answers.owners)} />
        <LabelValue
          label={t('selling.condition')}
          value={t('selling.desk.outOfFive', { condition })}
        />
        <LabelValue
          label={t('selling.accidents')}
          value={t(answers.accidents ? 'common.yes' : 'common.no')}
        />
        {answers.vin && <LabelValue label={t('garage.vin')} value={answers.vin} />}
        {answers.photos.map((address, position) => (
          <StoredPhoto
            key={address}
            address={address}
            size="thumb"
            contentFit="contain"
            label={t('photos.numbered', { number: position + 1 })}
            style={styles.photo}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.field },
});
