import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/atomic/ActionButton';
import { IconAction } from '@/components/atomic/IconAction';
import { CollapsibleRow } from '@/components/molecules/CollapsibleRow';
import { ListGroup, ListRow } from '@/components/molecules/ListRow';
import { Section } from '@/components/molecules/Section';
import { buildUndoableUpdate } from '@/domain/records/undoableUpdate';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWriteWithUndo } from '@/hooks/useWriteWithUndo';
import type { ClinicQuestion } from '@/schemas/clinic';

interface QuestionSectionProps {
  childId: string;
  questions: ClinicQuestion[];
}

export function QuestionSection({ childId, questions }: QuestionSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const markAction = useAsyncAction('markQuestionAsked', useWriteWithUndo());
  const askedQuestions = questions.filter(question => question.isAsked);
  const isEmpty = questions.length === 0;

  function markQuestionAsked(question: ClinicQuestion): void {
    markAction.run({
      ...buildUndoableUpdate(question, { isAsked: true }),
      text: t('clinic.questions.marked'),
    });
  }

  function renderRow(item: ClinicQuestion): ReactNode {
    return (
      <ListRow
        key={item.id}
        title={item.question}
        description={item.answer}
        onPress={() => navigation.navigate('EditClinicQuestion', { childId, questionId: item.id })}
        trailing={
          !item.isAsked && (
            <IconAction
              icon='checkbox-blank-outline'
              label={t('clinic.questions.mark', { question: item.question })}
              onPress={() => markQuestionAsked(item)}
            />
          )
        }
      />
    );
  }

  return (
    <Section
      title={t('clinic.questions.title')}
      description={isEmpty ? t('clinic.questions.empty') : undefined}
    >
      {!isEmpty && (
        <ListGroup>
          {questions.filter(question => !question.isAsked).map(renderRow)}
          {askedQuestions.length > 0 && (
            <CollapsibleRow
              title={t('clinic.questions.askedTitle', { count: askedQuestions.length })}
            >
              <ListGroup>{askedQuestions.map(renderRow).reverse()}</ListGroup>
            </CollapsibleRow>
          )}
        </ListGroup>
      )}
      <ActionButton
        variant={isEmpty ? 'tonal' : 'text'}
        icon='plus'
        label={t('clinic.questions.add')}
        onPress={() => navigation.navigate('EditClinicQuestion', { childId })}
      />
    </Section>
  );
}
