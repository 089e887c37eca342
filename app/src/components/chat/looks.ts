import type { ChatTopic, ThreadStatus } from '@car-marketplace/contract/chat/records';

import type { Tone } from '../../theme';
import type { IconName } from '../ui';

export const TOPIC_ICONS: Record<ChatTopic, IconName> = {
  breakdown: 'engine-outline',
  accident: 'alert-outline',
  choosing: 'car-search-outline',
  maintenance: 'wrench-outline',
};

export const STATUS_TONES: Record<ThreadStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};
