import type { IconName } from '@/components/atomic/AppIcon';
import type { ScanVerdict } from '@/schemas/scan';
import type { Tone } from '@/styles/theme';

export const VERDICT_STYLES: Record<
  ScanVerdict,
  { tone: Exclude<Tone, 'primary'>; icon: IconName }
> = {
  contains: { tone: 'danger', icon: 'alert-octagon' },
  mayContain: { tone: 'warning', icon: 'alert-outline' },
  possible: { tone: 'warning', icon: 'magnify' },
  insufficientData: { tone: 'infoSolid', icon: 'file-question-outline' },
  incompleteAllergies: { tone: 'info', icon: 'cloud-alert-outline' },
  noAllergies: { tone: 'info', icon: 'account-question-outline' },
  noMatch: { tone: 'neutral', icon: 'text-search' },
  pending: { tone: 'infoOutlined', icon: 'timer-sand' },
  notFound: { tone: 'info', icon: 'help-circle-outline' },
};
