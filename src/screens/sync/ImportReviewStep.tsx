import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/atomic/ActionButton';
import { AppText } from '@/components/atomic/AppText';
import { Section } from '@/components/molecules/Section';
import { ImportAdditionList } from '@/components/organisms/sync/ImportAdditionList';
import {
  ImportChangeCard,
  ImportDeletionCard,
} from '@/components/organisms/sync/ImportPreviewCards';
import { ListTemplate } from '@/components/templates/ListTemplate';
import {
  getDefaultKeptIds,
  getRemovedIds,
  hasAdditions,
  listPreviewItems,
  type PreviewItem,
} from '@/domain/sync/importPreview';
import type { ImportReview } from '@/hooks/sync/useBackupImport';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useChildProfiles } from '@/hooks/useFamily';
import { spacing } from '@/styles/spacing';

/** Replaces the content of the screen that picked a backup. An open file cannot be a route parameter. */
export function ImportReviewStep({ preview, onConfirm, onCancel }: ImportReview): ReactNode {
  const { t } = useTranslation();
  const hasChildren = useChildProfiles().length > 0;
  const [keptIds, setKeptIds] = useState(() => getDefaultKeptIds(preview, hasChildren));
  const removedIds = getRemovedIds(preview, keptIds);
  usePreventRemove(true, onCancel);
  useAnnouncement(t('backup.review.title'));

  function renderCard(item: PreviewItem): ReactNode {
    const ids = new Set([item.id]);
    return item.section === 'changes' ? (
      <ImportChangeCard preview={preview} change={item.change} />
    ) : (
      <ImportDeletionCard
        preview={preview}
        side={item.section}
        deletion={item.deletion}
        removedIds={removedIds}
        isKept={keptIds.has(item.id)}
        onChange={isKept => setKeptIds(isKept ? keptIds.union(ids) : keptIds.difference(ids))}
      />
    );
  }

  return (
    <ListTemplate
      title={t('backup.review.title')}
      result={{ data: listPreviewItems(preview), isError: false, refetch: () => undefined }}
      header={
        <>
          <AppText isSecondary>{t('backup.review.description')}</AppText>
          {hasAdditions(preview) && (
            <Section title={t('backup.review.additions')}>
              <ImportAdditionList preview={preview} />
            </Section>
          )}
        </>
      }
      renderItem={item =>
        item.isFirstInSection ? (
          <View style={styles.section}>
            <Section
              title={t(`backup.review.${item.section}.title`)}
              description={t(`backup.review.${item.section}.description`)}
            >
              {renderCard(item)}
            </Section>
          </View>
        ) : (
          renderCard(item)
        )
      }
      emptyState={<AppText isSecondary>{t('backup.review.onlyAdditions')}</AppText>}
      footer={
        <ActionButton
          label={
            removedIds.size > 0
              ? t('backup.review.confirmRemoval', { count: removedIds.size })
              : t('backup.review.confirm')
          }
          onPress={() => onConfirm(keptIds)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.md },
});
