import { zodResolver } from '@hookform/resolvers/zod';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useForm } from 'react-hook-form';

import { CarSummary } from '../../components/catalog/CarSummary';
import { LeaveQuestion } from '../../components/shell/LeaveQuestion';
import { WriteError } from '../../components/shell/WriteError';
import { Button, Card, FormAmount, FormChoice, Loaded, Notice, Screen } from '../../components/ui';
import { toast } from '../../context/toasts';
import { useOpenLot } from '../../hooks/auctions';
import { useStockCar } from '../../hooks/stock';
import { fieldsOf } from '../../hooks/write';
import { useFormat, useT } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { type LotPlan, lotPlan } from '../../utils/lots';

const DELAYS = [minutesInHour, minutesInDay, 3 * minutesInDay];
const LENGTHS = [5, minutesInHour, minutesInDay, 3 * minutesInDay, 7 * minutesInDay];
const USUAL_PLAN: Partial<LotPlan> = {
  stepRub: 10_000,
  startsInMinutes: 0,
  lastsMinutes: minutesInDay,
};

export function OpenLotScreen({ navigation, route }: ScreenProps<'OpenLot'>) {
  const t = useT();
  const { duration } = useFormat();
  const car = useStockCar(route.params.carId);
  const form = useForm<LotPlan>({ resolver: zodResolver(lotPlan), defaultValues: USUAL_PLAN });
  const open = useOpenLot(route.params.carId, {
    inline: true,
    fields: fieldsOf(form),
    onSuccess() {
      toast(t('auctions.open.done'));
      navigation.popTo('LotDesk');
    },
  });
  const submit = form.handleSubmit(plan => open.run(plan));
  const { control } = form;
  const delays = DELAYS.map(value => ({
    value,
    label: t('auctions.open.later', { delay: duration(value) }),
  }));

  const footer = (
    <>
      <WriteError write={open} onRetry={submit} />
      <Button large label={t('auctions.open.submit')} busy={open.isPending} onPress={submit} />
    </>
  );
  return (
    <Screen footer={car.data && footer}>
      <Loaded query={car}>
        {loaded => (
          <>
            <Card>
              <CarSummary car={loaded} />
            </Card>
            <FormAmount
              control={control}
              name="startRub"
              label={t('auctions.startingPrice')}
              hint={t('auctions.open.firstBid')}
              suffix="₽"
            />
            <FormAmount control={control} name="stepRub" label={t('auctions.step')} suffix="₽" />
            <FormChoice
              control={control}
              name="startsInMinutes"
              label={t('auctions.starts')}
              options={[{ value: 0, label: t('auctions.open.now') }, ...delays]}
            />
            <FormChoice
              control={control}
              name="lastsMinutes"
              label={t('auctions.open.length')}
              options={LENGTHS.map(value => ({ value, label: duration(value) }))}
            />
            <Notice text={t('auctions.open.consequences')} />
          </>
        )}
      </Loaded>
      <LeaveQuestion unsaved={form.formState.isDirty} />
    </Screen>
  );
}
