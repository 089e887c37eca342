import { DeskTowCard } from '../../components/road/DeskTowCard';
import { EmptyState, Loaded, Screen } from '../../components/ui';
import { useTowQueue } from '../../hooks/tows';
import { useT } from '../../i18n';

export function TowDeskScreen() {
  const t = useT();
  const queue = useTowQueue();
  return (
    <Screen onRefresh={queue.refetch}>
      <Loaded query={queue}>
        {tows =>
          tows.length === 0 ? (
            <EmptyState
              icon="tow-truck"
              title={t('road.desk.empty')}
              text={t('road.desk.emptyHint')}
            />
          ) : (
            tows.map(tow => <DeskTowCard key={tow.id} tow={tow} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
