import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { buildUpdate } from '@/domain/records/recordChanges';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { RecordEditor } from '@/hooks/useRecordEditor';
import type { ReactionFields } from '@/schemas/forms/reactionForm';
import { setReactionDraft } from '@/store/diary/draftThunks';

/** Stores every edit of `form` until its screen is closed, because the OS can kill the process. */
export function useStoredDraft(
  form: UseFormReturn<ReactionFields>,
  { id, record }: RecordEditor<'reaction'>,
  childId: string
): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const storeDraft = useEffectEvent((values: ReactionFields) => {
    const fields = record ? buildUpdate(record, values).fields : values;
    // The store freezes what it receives, and the form mutates its values.
    void dispatch(
      setReactionDraft(id, { childId, fields: JSON.parse(JSON.stringify(fields)) as object })
    );
  });

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [form]
  );

  useEffect(() => {
    // A crash also unmounts the screen, but without this event.
    let isClosing = false;
    const unsubscribe = navigation.addListener('beforeRemove', () => {
      isClosing = true;
    });
    return () => {
      unsubscribe();
      if (isClosing) {
        void dispatch(setReactionDraft(id, null));
      }
    };
  }, [dispatch, id, navigation]);
}
