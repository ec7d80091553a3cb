import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from '@/components/form/TextInput';
import { ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { useUnsavedInputGuard } from '@/hooks/discard';
import { useSendMessage } from '@/hooks/messages';
import { useUser } from '@/hooks/user';
import type { SendMessageInput } from '@/shared/schemas/messages';

const MAX_LINE_COUNT = 5;

/** Each text has its own id, so that sending it again after a failure creates one message. */
function createDraft(text: string): SendMessageInput {
  return { id: randomUUID(), text };
}

export function MessageComposer({ bookingId }: { bookingId: string }): ReactNode {
  const { t } = useTranslation();
  const sendMessage = useSendMessage(bookingId);
  const [draft, setDraft] = useState(() => createDraft(''));
  const senderRole = useUser().role === 'office' ? 'office' : 'candidate';
  const quickReplies = t(`messages.quickReplies.${senderRole}`, { returnObjects: true });
  const canSend = draft.text.trim() !== '' && !sendMessage.isPending;
  useUnsavedInputGuard(canSend);

  function sendDraft(message: SendMessageInput): void {
    setDraft(message);
    sendMessage.run(message, {
      // Text that was typed during the request is kept.
      onSuccess: () => setDraft((current) => (current === message ? createDraft('') : current)),
    });
  }

  return (
    <>
      {draft.text === '' && (
        <ChipGroup
          isScrollable
          options={quickReplies.map((label) => ({ label, value: label }))}
          value={null}
          onChange={(text) => sendDraft(createDraft(text))}
        />
      )}
      <Row align="flex-end">
        <Column fill>
          <TextInput
            label={t('messages.inputLabel')}
            placeholder={t('messages.inputLabel')}
            value={draft.text}
            multiline
            maxLineCount={MAX_LINE_COUNT}
            onChangeText={(text) => setDraft(createDraft(text))}
          />
        </Column>
        <IconButton
          icon="send"
          label={t('messages.send')}
          isActive={canSend}
          isDisabled={!canSend}
          onPress={() => sendDraft(draft)}
        />
      </Row>
    </>
  );
}
