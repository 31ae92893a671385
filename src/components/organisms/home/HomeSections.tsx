import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Picture } from '@/components/atomic/Picture';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { listAsNeededAntihistamines } from '@/domain/home/asNeededMedicines';
import { useTodayItems } from '@/hooks/home/useTodayItems';
import { useMedicines } from '@/hooks/medicines/useMedicines';
import { useNow } from '@/hooks/useNow';

import { AntihistamineShortcut } from './AntihistamineShortcut';
import { RecentRecipes } from './RecentRecipes';
import { TodayCard } from './TodayCard';
import { ToolTiles } from './ToolTiles';

/** An antihistamine's shortcut is in Today, or below the recipes while Today has no item. */
export function HomeSections({ childId }: { childId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const todayResult = useTodayItems(now);
  const antihistamines = listAsNeededAntihistamines(useMedicines().data ?? [], now);

  return (
    <>
      <PartialResultNotice title={t('home.today.loadFailed')} result={todayResult} />
      {todayResult.data && (
        <TodayCard items={todayResult.data} antihistamines={antihistamines} now={now} />
      )}
      <ToolTiles childId={childId} />
      <RecentRecipes />
      <ListGroup>
        {!todayResult.data &&
          antihistamines.map(medicine => (
            <AntihistamineShortcut key={medicine.id} medicine={medicine} variant='listRow' />
          ))}
        <ListRow
          title={t('home.tools.clinic')}
          description={t('home.tools.clinicHint')}
          leading={<Picture name='clinic' backdrop='lilac' />}
          onPress={() => navigation.navigate('ClinicVisit', { childId })}
        />
      </ListGroup>
    </>
  );
}
