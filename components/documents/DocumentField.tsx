import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Field, type FormFieldProps } from '@/components/form/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import type { LocalDocument } from '@/lib/device/documents-photo';
import { MAX_FILE_BYTES } from '@/shared/rules/documents';
import { addFieldError } from '@/shared/schemas/field-errors';
import { DocumentFrame, type ImageSize } from './DocumentFrame';
import { DocumentSources } from './DocumentSources';

interface SelectedDocumentProps {
  file: LocalDocument;
  onRemove: () => void;
}

/** Refuses an oversized file before the upload. The server checks the content. */
export const localDocumentSchema = z.custom<LocalDocument>().superRefine((file, context) => {
  if (!file) {
    addFieldError(context, { code: 'file_required', message: 'file is required' });
  } else if (file.sizeBytes > MAX_FILE_BYTES) {
    addFieldError(context, {
      code: 'file_too_large',
      message: `sizeBytes (${file.sizeBytes}) must be at most ${MAX_FILE_BYTES}`,
    });
  }
});

function SelectedDocument({ file, onRemove }: SelectedDocumentProps): ReactNode {
  const { t } = useTranslation();
  const [imageSize, setImageSize] = useState<ImageSize>();
  const removeButton = (
    <IconButton icon="trash-2" label={t('credentials.form.removeFile')} onPress={onRemove} />
  );

  if (file.mimeType === 'application/pdf') {
    return (
      <ListGroup>
        <ListRow icon="file-text" tone="info" title={file.name} trailing={removeButton} />
      </ListGroup>
    );
  }
  return (
    <DocumentFrame imageSize={imageSize} controls={removeButton}>
      <Image
        source={file.uri}
        accessible
        accessibilityLabel={t('credentials.form.selectedPhoto')}
        contentFit="contain"
        cachePolicy="none"
        onLoad={({ source }) => setImageSize(source)}
        style={StyleSheet.absoluteFill}
      />
    </DocumentFrame>
  );
}

/** The value is a LocalDocument, or empty before a choice. */
export function DocumentField<Values extends FieldValues>({
  control,
  name,
  ...labelProps
}: FormFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      {field.value && <SelectedDocument file={field.value} onRemove={() => field.onChange(null)} />}
      {(!field.value || fieldState.invalid) && <DocumentSources onPick={field.onChange} />}
    </Field>
  );
}
