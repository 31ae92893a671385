import type { IconName } from '@/components/atomic/AppIcon';
import type { Finding } from '@/presenters/scannerText';
import type { Tone } from '@/styles/theme';

export const VERDICT_STYLES: Record<
  Finding['kind'],
  { tone: Exclude<Tone, 'primary'>; icon: IconName }
> = {
  contains: { tone: 'danger', icon: 'alert-octagon' },
  mayContain: { tone: 'warning', icon: 'alert-outline' },
  maySay: { tone: 'warning', icon: 'help-rhombus-outline' },
  worthChecking: { tone: 'plain', icon: 'magnify' },
  suspected: { tone: 'warning', icon: 'notebook-outline' },
  insufficientData: { tone: 'infoSolid', icon: 'file-question-outline' },
  incompleteAllergies: { tone: 'info', icon: 'cloud-alert-outline' },
  unconfirmed: { tone: 'info', icon: 'barcode' },
  unrecognized: { tone: 'info', icon: 'help-circle-outline' },
  noAllergies: { tone: 'info', icon: 'account-question-outline' },
  noMatch: { tone: 'neutral', icon: 'text-search' },
  pending: { tone: 'infoOutlined', icon: 'timer-sand' },
  notFound: { tone: 'info', icon: 'help-circle-outline' },
};
