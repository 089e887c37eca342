import type { Dealership } from '@car-marketplace/contract/dealerships/records';

import { useDealership } from '../../hooks/dealerships';
import { useCityName } from '../../hooks/reference';
import { useT } from '../../i18n';
import { SpotMap } from '../road/SpotMap';
import { PhoneRow } from '../shell/PhoneRow';
import { CardsSkeleton, ListRow, Loaded, RowGroup, Section } from '../ui';

export function DealershipSection({ dealershipId }: { dealershipId: string }) {
  const t = useT();
  return (
    <Section title={t('catalog.dealership')}>
      <Loaded query={useDealership(dealershipId)} skeleton={<CardsSkeleton count={1} />}>
        {dealership => dealership && <DealershipRows dealership={dealership} />}
      </Loaded>
    </Section>
  );
}

function DealershipRows({ dealership }: { dealership: Dealership }) {
  const t = useT();
  const cityName = useCityName();
  const { name, city, address, phone, opensHour, closesHour } = dealership;
  return (
    <>
      <SpotMap point={dealership} title={name} />
      <RowGroup>
        <ListRow
          icon="storefront-outline"
          title={name}
          subtitle={`${cityName(city)}, ${address}`}
        />
        <PhoneRow
          phone={phone}
          subtitle={t('catalog.openDaily', { opens: opensHour, closes: closesHour })}
        />
      </RowGroup>
    </>
  );
}
