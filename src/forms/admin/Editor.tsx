import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/ApiError';
import { ConfirmedAction } from '@/components/admin-content/ConfirmedAction';
import { ConflictSheet } from '@/components/admin-content/ConflictSheet';
import { ScreenScroll } from '@/components/screen/ScreenScroll';
import { StackScreen } from '@/components/screen/StackScreen';
import { Button } from '@/components/ui/Button';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { ListGroup } from '@/components/ui/ListRow';
import { ErrorNotice, Notice, OfflineNotice } from '@/components/ui/Notice';
import { YStack } from '@/components/ui/Stack';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { EditorState } from './useEditor';

interface EditorProps {
  editor: EditorState;
  saveLabel?: string;
  isReadOnly?: boolean;
  isDeletable?: boolean;
  /** A row above the one that deletes. */
  extraAction?: ReactNode;
  children: ReactNode;
}

/** The scaffold of every admin editor. Its children are the entity's fields. */
export function Editor({
  editor,
  saveLabel,
  isReadOnly,
  isDeletable = true,
  extraAction,
  children,
}: Readonly<EditorProps>) {
  const { t } = useTranslation();
  const { entityName, isNew, guard, conflict } = editor;
  const deletion = isDeletable && editor.deletion;
  return (
    <StackScreen
      title={t(`adminContent.${entityName}.${isNew ? 'add' : 'edit'}`)}
      footer={!isReadOnly && <SaveButton editor={editor} label={saveLabel ?? t('common.save')} />}
    >
      <ScreenScroll>
        <YStack gap="$lg">{children}</YStack>
        {deletion || extraAction ? (
          <YStack marginTop="$md">
            <ListGroup>
              {extraAction}
              {deletion && (
                <ConfirmedAction
                  {...deletion}
                  isDestructive
                  icon="delete-outline"
                  label={t(`adminContent.${entityName}.delete`)}
                  message={t(`adminContent.${entityName}.deleteMessage`)}
                  confirmLabel={t('common.delete')}
                />
              )}
            </ListGroup>
          </YStack>
        ) : null}
      </ScreenScroll>
      {conflict && <ConflictSheet {...conflict} />}
      <DiscardDialog
        guard={guard}
        title={t('adminContent.discard.title')}
        message={t('adminContent.discard.message')}
      />
    </StackScreen>
  );
}

function SaveErrorNotice({ editor }: Readonly<{ editor: EditorState }>) {
  const { t } = useTranslation();
  const { hasFieldErrors, isNew, saveError } = editor;
  if (hasFieldErrors) return <Notice tone="error" text={t('adminContent.checkFields')} />;
  // A creation has no idempotency key, so repeating one that took effect creates a duplicate.
  if (isNew && saveError && !isRefusal(saveError)) {
    return <Notice tone="error" text={t('adminContent.maybeCreated')} />;
  }
  return <ErrorNotice error={saveError} />;
}

function SaveButton({ editor, label }: Readonly<{ editor: EditorState; label: string }>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { pendingImage } = editor.imageUpload;
  const hasUploadFailed = Boolean(pendingImage?.error);
  return (
    <>
      <SaveErrorNotice editor={editor} />
      {hasUploadFailed && <Notice tone="warning" text={t('adminContent.image.failed')} />}
      {pendingImage && editor.isSaving && <Notice text={t('adminContent.image.waiting')} />}
      <OfflineNotice />
      <Button
        label={label}
        isLoading={editor.isSaving}
        isDisabled={!isOnline || hasUploadFailed}
        onPress={editor.saveEntity}
      />
    </>
  );
}
