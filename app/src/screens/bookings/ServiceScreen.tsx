import { JobRow } from '../../components/bookings/JobRow';
import { LinkRows, type ScreenLink } from '../../components/shell/LinkRows';
import { EmptyState, Loaded, RowGroup, Screen, Section } from '../../components/ui';
import { useServiceJobs } from '../../hooks/bookings';
import { useT } from '../../i18n';
import type { TabProps } from '../../navigation/types';

const LINKS: ScreenLink[] = [
  { screen: 'Bookings', icon: 'calendar-check-outline', title: 'bookings.mine' },
  { screen: 'NewTow', icon: 'tow-truck', title: 'road.tow.title' },
  { screen: 'Restaurants', icon: 'silverware-fork-knife', title: 'road.restaurants.title' },
];

export function ServiceScreen({ navigation }: TabProps<'Service'>) {
  const t = useT();
  const jobs = useServiceJobs();
  return (
    <Screen title={t('shell.tabs.Service')} onRefresh={jobs.refetch}>
      <LinkRows links={LINKS} />
      <Section title={t('bookings.jobs')}>
        <Loaded query={jobs}>
          {offered =>
            offered.length === 0 ? (
              <EmptyState
                icon="wrench-outline"
                title={t('bookings.noJobs')}
                text={t('bookings.notOfferedHint')}
              />
            ) : (
              <RowGroup>
                {offered.map(job => (
                  <JobRow
                    key={job.id}
                    job={job}
                    onPress={() => navigation.navigate('BookService', { jobId: job.id })}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
