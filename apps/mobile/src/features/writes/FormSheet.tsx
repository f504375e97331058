import type { ReactNode } from 'react';

import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { OfflineText } from '../../components/OfflineText';
import { Sheet } from '../../components/overlays/Sheet';
import { closeSheet } from '../../components/overlays/sheetState';
import { confirmDiscard } from '../../components/useDiscardPrompt';
import { useIsOnline } from '../../lib/useIsOnline';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  submission: { isPending: boolean; error: Error | null };
  onSubmit: () => Promise<void>;
  children: ReactNode;
}

/** A sheet with a submit button that asks before discarding changes. */
export function FormSheet({
  title,
  submitLabel,
  hasChanges,
  submission,
  onSubmit,
  children,
}: FormSheetProps): ReactNode {
  const isOnline = useIsOnline();

  return (
    <Sheet
      title={title}
      onRequestClose={
        hasChanges ? () => !submission.isPending && confirmDiscard(closeSheet) : undefined
      }
    >
      {children}
      <OfflineText />
      {submission.error && <ErrorText message={getErrorMessage(submission.error)} />}
      <Button
        label={submitLabel}
        disabled={!isOnline}
        isLoading={submission.isPending}
        onPress={() => void onSubmit()}
      />
    </Sheet>
  );
}
