import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useTicketForm } from '@/hooks/support';
import type { ReportSubjectType } from '@/shared/enums';

type ReportScreenProps = StaticScreenProps<{
  subjectType: ReportSubjectType;
  subjectId: string;
  subjectName: string;
}>;

export function ReportScreen({ route }: ReportScreenProps): ReactNode {
  const { subjectType, subjectId, subjectName } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useTicketForm(() => navigation.goBack(), { type: subjectType, id: subjectId });
  return (
    <FormScreen
      form={form}
      title={t('support.report.title')}
      submitLabel={t('support.report.submit')}
    >
      <Card>
        <CardHeader
          leading={<IconTile icon="flag" tone="error" size="large" />}
          title={subjectName}
          subtitle={t(`support.types.${subjectType}`)}
        />
      </Card>
      <Text isMuted>{t('support.report.body')}</Text>
      {subjectType === 'conversation' && (
        <Banner icon="eye" tone="info" body={t('support.report.conversationNotice')} />
      )}
      <TextField
        control={form.control}
        name="message"
        label={t('support.report.label')}
        placeholder={t('support.report.placeholder')}
        hint={t('support.patientHint')}
        multiline
      />
      <Banner icon="phone" body={t('support.report.emergency')} />
    </FormScreen>
  );
}
