import { useT } from '../../i18n';
import type { Tone } from '../../theme';
import type { Standing } from '../../utils/loans';
import { Badge } from '../ui';

const TONES: Record<Standing, Tone> = {
  draft: 'neutral',
  submitted: 'accent',
  approved: 'accent',
  declined: 'warning',
  offer_selected: 'accent',
  signed: 'success',
  completed: 'success',
  expired: 'neutral',
  cancelled: 'error',
  withdrawn: 'neutral',
};

export function StandingBadge({ standing }: { standing: Standing }) {
  return <Badge tone={TONES[standing]} label={useT()(`loan.standings.${standing}`)} />;
}
