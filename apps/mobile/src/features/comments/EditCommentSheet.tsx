import type { Comment } from '@degul/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { editComment } from '../../api/comments';
import { FormTextField } from '../../components/FormTextField';
import { closeSheetWithToast } from '../../components/overlays/sheetState';
import { createTextSchema } from '../../i18n/textSchema';
import { FormSheet } from '../writes/FormSheet';
import { maxCommentLength } from './commentLimits';

interface EditCommentSheetProps {
  comment: Comment;
  onSaved: (comment: Comment) => void;
}

const commentSchema = z.object({ text: createTextSchema(1, maxCommentLength) });

export function EditCommentSheet({ comment, onSaved }: EditCommentSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: comment.text },
  });
  const submission = useMutation({
    mutationFn: (text: string) => editComment(comment, text),
    onSuccess: onSaved,
  });

  const handleSubmit = form.handleSubmit(({ text }) =>
    submission.mutate(text, { onSuccess: () => closeSheetWithToast(t('common.changesSaved')) }),
  );

  return (
    <FormSheet
      title={t('comments.edit')}
      submitLabel={t('common.save')}
      hasChanges={form.formState.isDirty}
      submission={submission}
      onSubmit={handleSubmit}
    >
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('targets.comment')}
        characterLimit={maxCommentLength}
      />
    </FormSheet>
  );
}
