import type { QuotedOffer } from '@car-marketplace/contract/loans/records';
import { earlyRepayment } from '@car-marketplace/contract/loans/schedule';
import { useState } from 'react';
import { View } from 'react-native';

import { useFormat, useT } from '../../i18n';
import { AmountField, Card, LabelValue, Notice, Slider, Text } from '../ui';

const EXAMPLE = { extraRub: 100_000, afterMonth: 6 };

export function EarlyRepayment({ offer }: { offer: QuotedOffer }) {
  const t = useT();
  const format = useFormat();
  const [extraRub, setExtraRub] = useState<number | null>(EXAMPLE.extraRub);
  const [afterMonth, setAfterMonth] = useState(EXAMPLE.afterMonth);
  const { shorterTerm, lowerPayment } = earlyRepayment(offer, {
    afterMonth,
    extraRub: extraRub ?? 0,
  });
  const moment = t('loan.months', { count: afterMonth });
  const saving = (kop: number) => t('loan.early.saves', { amount: format.kop(kop) });
  const { monthsSaved } = shorterTerm;
  const sooner =
    monthsSaved > 0 ? t('loan.early.sooner', { count: monthsSaved }) : t('loan.early.sameTerm');
  const clearsLoan = lowerPayment.monthlyRub === 0;

  return (
    <Card>
      <AmountField
        label={t('loan.early.extra')}
        suffix="₽"
        value={extraRub}
        onChange={setExtraRub}
      />
      <View>
        <LabelValue label={t('loan.early.after')} value={moment} />
        <Slider
          label={t('loan.early.after')}
          value={afterMonth}
          valueText={moment}
          min={1}
          max={offer.termMonths - 1}
          step={1}
          onChange={setAfterMonth}
        />
      </View>
      {!extraRub ? (
        <Text variant="small" color="secondary">
          {t('loan.early.prompt')}
        </Text>
      ) : (
        <Notice
          tone="success"
          icon="calendar-check-outline"
          title={clearsLoan ? t('loan.early.cleared') : sooner}
          text={saving(shorterTerm.savedKop)}
        />
      )}
      {!!extraRub && !clearsLoan && (
        <Notice
          icon="arrow-down"
          title={t('loan.early.lower', { payment: format.rub(lowerPayment.monthlyRub) })}
          text={saving(lowerPayment.savedKop)}
        />
      )}
    </Card>
  );
}
