import { createContext, type ReactNode } from 'react';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { LoadingState, QueryView } from '@/components/molecules/QueryView';
import type { DeletionScope, UnavailableEditor } from '@/hooks/useRecordEditor';

import { DeletedState } from './QueryScreen';
import { ScreenTemplate } from './ScreenTemplate';

/** Passes the editor's `deletionScope` to `FormTemplate`, so that no form can omit the notice. */
export const DeletionScopeContext = createContext<DeletionScope | null>(null);

interface ReadyEditor {
  status: 'ready';
  deletionScope: DeletionScope | null;
}

interface FormLoaderProps<TEditor> {
  /** The title of the loading, error and deleted states. */
  title: string;
  /** The return value of `useRecordEditor`. */
  state: TEditor | UnavailableEditor;
  /** Renders the whole screen, `FormTemplate` included. */
  children: (editor: TEditor) => ReactNode;
}

export function FormLoader<TEditor extends ReadyEditor>({
  title,
  state,
  children,
}: FormLoaderProps<TEditor>): ReactNode {
  if (state.status === 'ready') {
    return (
      <DeletionScopeContext value={state.deletionScope}>{children(state)}</DeletionScopeContext>
    );
  }
  return (
    <ScreenTemplate title={title}>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'deleted' && <DeletedState />}
      {state.status === 'error' && (
        <QueryView result={state.result}>
          {() => <PartialResultNotice title={title} result={state.result} />}
        </QueryView>
      )}
    </ScreenTemplate>
  );
}
