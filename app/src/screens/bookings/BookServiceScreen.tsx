import { BookingEditor } from '../../components/bookings/BookingEditor';
import { JobRow } from '../../components/bookings/JobRow';
import { Missing } from '../../components/shell/Missing';
import { RowGroup } from '../../components/ui';
import { useServiceJobs } from '../../hooks/bookings';
import type { ScreenProps } from '../../navigation/types';

export function BookServiceScreen({ navigation, route }: ScreenProps<'BookService'>) {
  const jobs = useServiceJobs();
  const job = jobs.data?.find(({ id }) => id === route.params.jobId);
  if (!job) return <Missing query={jobs} />;
  return (
    <BookingEditor
      visit={{ kind: 'service', serviceJobId: job.id }}
      onBooked={() => navigation.replace('Bookings')}
    >
      <RowGroup>
        <JobRow job={job} />
      </RowGroup>
    </BookingEditor>
  );
}
