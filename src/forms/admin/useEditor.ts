import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { AnyObjectSchema, InferType } from 'yup';

import type { AdminResource } from '@/api/adminResource';
import { useSchemaForm } from '@/forms/useSchemaForm';
import { useResourceMutation } from '@/hooks/useAdminContent';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useImageUpload } from '@/hooks/useImageUpload';
import { useSaveEntity } from '@/hooks/useSaveEntity';
import type { adminContent } from '@/i18n/en/adminContent';
import { showToast } from '@/stores/toast';

type FieldName = keyof typeof adminContent.fields;

interface EditorOptions<Entity, Input, Values, Schema extends AnyObjectSchema> {
  resource: AdminResource<Entity, Input>;
  /** The version to edit, or undefined to create an entity. Only its first value is read. */
  entity: Entity | undefined;
  schema: Schema;
  /** Each value is named after its label in `adminContent.fields`. */
  createValues: (entity: Entity | undefined) => Values;
  createInput: (output: InferType<Schema>, entity: Entity | undefined) => Input;
  /** Replaces going back after an entity has been created. */
  onCreated?: (entity: Entity) => void;
}

/** The part of an editor that is the same for every entity. */
export type EditorState = Omit<ReturnType<typeof useEditor>, 'form' | 'getFieldProps' | 'saveWith'>;

/** Owns an editor's form, image upload, save, conflict, deletion and unsaved-changes guard. */
export function useEditor<
  Entity,
  Input,
  Values extends FieldValues,
  Schema extends AnyObjectSchema,
>({
  resource,
  entity: initialEntity,
  schema,
  createValues,
  createInput,
  onCreated,
}: EditorOptions<Entity, Input, Values, Schema>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [entity, setEntity] = useState(initialEntity);
  const { save, conflictingEntity, clearConflict } = useSaveEntity(resource);
  const deletion = useResourceMutation(resource, resource.deleteEntity);
  const form = useSchemaForm(schema, createValues(entity), save.error);
  const imageUpload = useImageUpload();
  const [isAwaitingUpload, setIsAwaitingUpload] = useState(false);
  // An overwrite repeats the refused save, with the same overrides.
  const [latestOverrides, setLatestOverrides] = useState<Partial<Input>>();
  const guard = useDiscardGuard(form.formState.isDirty || imageUpload.pendingImage !== null);

  const getLabel = (name: string) => t(`adminContent.fields.${name as FieldName}`);

  function closeEditor(toastText: string, navigate = () => navigation.goBack()) {
    showToast(toastText);
    guard.disableGuard();
    navigate();
  }

  async function submitForm(baseEntity: Entity | undefined, overrides?: Partial<Input>) {
    Keyboard.dismiss();
    clearConflict();
    setLatestOverrides(overrides);
    setIsAwaitingUpload(true);
    const isUploaded = await imageUpload.waitForUpload();
    if (isUploaded) {
      await form.handleSubmit((output) =>
        save.mutate(
          { entity: baseEntity, input: { ...createInput(output, baseEntity), ...overrides } },
          {
            onSuccess: (savedEntity) =>
              closeEditor(
                t('adminContent.saved'),
                !baseEntity && onCreated ? () => onCreated(savedEntity) : undefined,
              ),
          },
        ),
      )();
    }
    setIsAwaitingUpload(false);
  }

  function createConflict(latestEntity: Entity) {
    const [baseValues, latestValues] = [createValues(entity), createValues(latestEntity)];
    return {
      changedLabels: Object.keys(latestValues)
        .filter((name) => JSON.stringify(latestValues[name]) !== JSON.stringify(baseValues[name]))
        .map(getLabel),
      onClose: clearConflict,
      onOverwrite: () => void submitForm(latestEntity, latestOverrides),
      onLoad() {
        clearConflict();
        save.reset();
        imageUpload.cancelUpload();
        setEntity(latestEntity);
        form.reset(latestValues);
      },
    };
  }

  return {
    entityName: resource.name,
    isNew: entity === undefined,
    form,
    imageUpload,
    guard,
    conflict: conflictingEntity ? createConflict(conflictingEntity) : undefined,
    hasFieldErrors: Object.keys(form.formState.errors).length > 0,
    isSaving: isAwaitingUpload || save.isPending,
    saveError: save.error,
    saveEntity: () => void submitForm(entity),
    /** Saves the form with some properties of its input replaced. */
    saveWith: (overrides: Partial<Input>) => void submitForm(entity, overrides),
    deletion: entity
      ? {
          isLoading: deletion.isPending,
          error: deletion.error,
          onClose: deletion.reset,
          onConfirm: () =>
            deletion.mutate(entity, { onSuccess: () => closeEditor(t('adminContent.deleted')) }),
        }
      : undefined,
    getFieldProps: (name: FieldPath<Values> & FieldName) => ({
      control: form.control,
      name: name as FieldPath<Values>,
      label: getLabel(name),
    }),
  };
}
