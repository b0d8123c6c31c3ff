import { Image } from 'expo-image';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/Artwork';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field, type FieldProps } from '@/components/ui/Field';
import { ErrorNotice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { XStack, YStack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ImageUpload } from '@/hooks/useImageUpload';
import { useServices } from '@/services/ServicesContext';

import type { ControlProps } from './FormTextField';

const PREVIEW_HEIGHT = 104;

interface FormImageFieldProps extends Pick<FieldProps, 'label' | 'hint'> {
  upload: ImageUpload;
  /** Width divided by height, as guests see the image. */
  aspectRatio: number;
}

/** Its value is a stored image or null. A picked image becomes the value once it has uploaded. */
export function FormImageField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  upload,
  aspectRatio,
}: Readonly<ControlProps<Values, Output> & FormImageFieldProps>) {
  const { t } = useTranslation();
  const { imageService, crashReporter } = useServices();
  const { field } = useController({ control, name });
  const [pickState, setPickState] = useState<'idle' | 'picking' | 'failed'>('idle');
  const { pendingImage } = upload;
  const hasImage = Boolean(pendingImage ?? field.value);

  async function pickImage() {
    setPickState('picking');
    try {
      const uri = await imageService.pickImage();
      if (uri) upload.startUpload(uri, field.onChange);
      setPickState('idle');
    } catch (error) {
      crashReporter.reportError(error);
      setPickState('failed');
    }
  }

  /** Removing a pending image brings back the one that it was to replace. */
  const removeImage = () => (pendingImage ? upload.cancelUpload() : field.onChange(null));

  return (
    <Field
      isOptional
      label={label}
      error={pickState === 'failed' ? t('adminContent.image.unreadable') : undefined}
    >
      <Card flexDirection="row" alignItems="center" gap="$lg" padding="$md">
        <Artwork
          image={field.value ?? undefined}
          width={PREVIEW_HEIGHT * aspectRatio}
          height={PREVIEW_HEIGHT}
          borderRadius="$thumbnail"
        >
          {pendingImage && (
            <Image
              accessibilityIgnoresInvertColors
              alt=""
              source={pendingImage.uri}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Artwork>
        <YStack flex={1} gap="$sm">
          {hint && !pendingImage ? (
            <Text variant="caption" color="muted">
              {hint}
            </Text>
          ) : null}
          {pendingImage && !pendingImage.error && (
            <>
              <Text variant="caption" color="muted" isTabular>
                {t('adminContent.image.uploading', {
                  percent: Math.round(pendingImage.fraction * 100),
                })}
              </Text>
              <ProgressBar
                label={t('adminContent.image.progress')}
                fraction={pendingImage.fraction}
              />
            </>
          )}
          <ErrorNotice error={pendingImage?.error} />
          <XStack flexWrap="wrap" gap="$sm">
            {pendingImage?.error ? (
              <Button
                label={t('adminContent.image.retry')}
                variant="secondary"
                size="small"
                onPress={() => upload.startUpload(pendingImage.uri, field.onChange)}
              />
            ) : null}
            {!pendingImage && (
              <Button
                label={t(`adminContent.image.${hasImage ? 'replace' : 'choose'}`)}
                variant="secondary"
                size="small"
                icon={hasImage ? undefined : 'add-photo-alternate'}
                isLoading={pickState === 'picking'}
                onPress={pickImage}
              />
            )}
            {hasImage && (
              <Button
                label={t('adminContent.image.remove')}
                variant="secondary"
                size="small"
                onPress={removeImage}
              />
            )}
          </XStack>
        </YStack>
      </Card>
    </Field>
  );
}
