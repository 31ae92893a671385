import { createContext, type ReactNode } from 'react';

import { PartialResultNotice } from '@/components/molecules/PartialResultNotice';
import { LoadingState, QueryView } from '@/components/molecules/QueryView';
import type { DeletionScope, UnavailableEditor } from '@/hooks/useRecordEditor';

import { DeletedState } from './QueryScreen';
import { ScreenTemplate } from './ScreenTemplate';

/** Passes the editor's `deletionScope` to `FormTemplate`, so that no form can omit the notice. */
export const DeletionScopeContext = createContext<DeletionScope | null>(null);

/** True while the edited record has a conflict, for which `FormTemplate` shows a notice. */
export const ConflictContext = createContext(false);

interface ReadyEditor {
  status: 'ready';
  deletionScope: DeletionScope | null;
  hasConflict: boolean;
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
      <DeletionScopeContext value={state.deletionScope}>
        <ConflictContext value={state.hasConflict}>{children(state)}</ConflictContext>
      </DeletionScopeContext>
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
