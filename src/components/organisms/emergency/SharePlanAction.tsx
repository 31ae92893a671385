import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { AppDialog } from '@/components/dialogs/AppDialog';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDuplicateNotice } from '@/hooks/useDuplicateNotice';
import type { PlanSource } from '@/presenters/emergencyText';
import { sharePlanDocument } from '@/store/emergency/documentThunks';

/** Reports a possibly duplicate medicine in a dialog, because a card would displace the steps. */
export function SharePlanAction({ source }: { source: PlanSource }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notice = useDuplicateNotice(source.medicines ?? []);
  const [isConfirming, setIsConfirming] = useState(false);
  const shareAction = useAsyncAction(
    'sharePlanDocument',
    () => {
      setIsConfirming(false);
      return dispatch(sharePlanDocument(source.profile));
    },
    t('documents.shareFailed')
  );

  function openDuplicateQuestion(): void {
    setIsConfirming(false);
    notice?.onPress();
  }

  return (
    <>
      <IconAction
        icon='export-variant'
        label={t('emergency.share')}
        isDisabled={shareAction.isPending}
        onPress={notice ? () => setIsConfirming(true) : shareAction.run}
      />
      {isConfirming && notice && (
        <AppDialog
          title={notice.title}
          description={notice.description}
          action={{ label: t('emergency.shareAnyway'), onPress: shareAction.run }}
          onDismiss={() => setIsConfirming(false)}
        >
          <ActionButton label={t('emergency.checkDuplicates')} onPress={openDuplicateQuestion} />
        </AppDialog>
      )}
    </>
  );
}
