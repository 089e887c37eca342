import type { City } from '@car-marketplace/contract/reference/records';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCitySearch, usePlaceName } from '../../hooks/places';
import { useT } from '../../i18n';
import { ListRow, Loaded, RowGroup, SearchField, Skeleton, Text } from '../ui';

const SUGGESTIONS = 5;

export function CitySearch({ onPick }: { onPick: (city: City) => void }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  return (
    <>
      <SearchField label={t('road.restaurants.searchCity')} value={typed} onChange={setTyped} />
      {typed.trim() !== '' && (
        <Suggestions
          typed={typed}
          onPick={city => {
            Keyboard.dismiss();
            setTyped('');
            onPick(city);
          }}
        />
      )}
    </>
  );
}

function Suggestions({ typed, onPick }: { typed: string; onPick: (city: City) => void }) {
  const t = useT();
  const placeName = usePlaceName();
  return (
    <Loaded query={useCitySearch(typed)} skeleton={<Skeleton height={64} />}>
      {cities =>
        cities.length === 0 ? (
          <Text color="secondary">{t('road.restaurants.noCity')}</Text>
        ) : (
          <RowGroup>
            {cities.slice(0, SUGGESTIONS).map(city => (
              <ListRow key={city.name} title={placeName(city)} onPress={() => onPick(city)} />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}
