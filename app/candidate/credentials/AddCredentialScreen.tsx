import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CredentialPrefill } from '@/components/credentials/credential-prefill';
import { DocumentField, localDocumentSchema } from '@/components/documents/DocumentField';
import { UploadButton } from '@/components/documents/UploadButton';
import { DateField } from '@/components/form/DateField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useApiForm, useDiscardGuard } from '@/hooks/api-form';
import { useUploadCredential, type CredentialUpload } from '@/hooks/credentials';
import { useToday } from '@/hooks/time';
import { useCandidateProfile } from '@/hooks/user';
import { translateError } from '@/lib/i18n';
import { useLanguage } from '@/lib/i18n/use-format';
import { CREDENTIAL_TYPES, type CredentialType } from '@/shared/enums';
import { FILE_ERROR_CODES } from '@/shared/error-codes/credentials';
import { listRegionOptions } from '@/shared/regions';
import { getCredentialKind, getPresetExpiryDate } from '@/shared/rules/credentials';
import { createCredentialFieldsSchema, type Credential } from '@/shared/schemas/credentials';

type AddCredentialScreenProps = StaticScreenProps<CredentialPrefill>;

export function AddCredentialScreen({ route }: AddCredentialScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { profession, country, region } = useCandidateProfile();
  const prefill = route.params;
  const [id] = useState(() => prefill.id ?? randomUUID());
  const uploadCredential = useUploadCredential(id);

  function getDefaultExpiry(type: CredentialType): string {
    return getPresetExpiryDate({ type, profession }, today) ?? '';
  }

  const form = useApiForm<CredentialUpload, Credential>({
    schema: createCredentialFieldsSchema(profession, today).and(
      z.object({ file: localDocumentSchema }),
    ),
    defaultValues: {
      type: prefill.type,
      region: prefill.region ?? region,
      number: prefill.number ?? '',
      expiresOn: prefill.expiresOn ?? getDefaultExpiry(prefill.type),
      file: undefined,
    },
    action: uploadCredential,
    onSuccess: () => {
      // A slow upload can finish after the user has left the form.
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: (error) => {
      if (!FILE_ERROR_CODES.some((code) => code === error.code)) return false;
      form.setError('file', { message: translateError(error) });
      return true;
    },
  });
  useDiscardGuard(form);
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const kind = getCredentialKind({ type, profession });

  function changeType(nextType: CredentialType): void {
    if (form.getValues('expiresOn') === getDefaultExpiry(type)) {
      form.setValue('expiresOn', getDefaultExpiry(nextType));
    }
    form.setValue('type', nextType);
    form.clearErrors(['number', 'expiresOn']);
  }

  return (
    <Screen
      title={prefill.id ? t('credentials.actions.uploadAgain') : t('credentials.list.add')}
      footer={
        <UploadButton
          label={t('credentials.form.submit')}
          isUploading={form.isPending}
          progress={uploadCredential.progress}
          onPress={form.submit}
        />
      }
    >
      {prefill.rejectReason && (
        <Banner
          icon="x-circle"
          tone="error"
          title={t('credentials.form.rejected')}
          body={prefill.rejectReason}
        />
      )}
      <SegmentedControl
        options={CREDENTIAL_TYPES.map((value) => ({
          value,
          label: t(`credentials.kinds.${getCredentialKind({ type: value, profession })}`),
        }))}
        value={type}
        onChange={changeType}
      />
      {kind === 'qualification' && (
        <Banner
          icon="info"
          tone="info"
          title={t('credentials.form.qualificationTitle')}
          body={t('credentials.form.qualificationBody')}
        />
      )}
      <DocumentField
        control={control}
        name="file"
        label={t('credentials.form.document')}
        hint={t('credentials.form.documentHint')}
      />
      <SelectField
        control={control}
        name="region"
        label={t('credentials.form.region')}
        hint={kind === 'license' ? t('credentials.form.regionHint') : undefined}
        // A travel radius can cross the border, so the other country's regions follow.
        options={[
          ...listRegionOptions(country, language),
          ...listRegionOptions(country === 'CA' ? 'US' : 'CA', language),
        ]}
      />
      <TextField
        control={control}
        name="number"
        label={t('credentials.form.number')}
        isOptional={kind === 'qualification'}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField control={control} name="expiresOn" label={t('credentials.form.expiresOn')} />
    </Screen>
  );
}
