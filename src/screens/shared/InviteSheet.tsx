import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, type TextInput } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useSession } from '../../context/AppContext';
import type { FamilyLink } from '../../database/sharedCache';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useField } from '../../hooks/useField';
import { t } from '../../locales';
import { describeError, showToast } from '../../utils/feedback';
import { emailSchema } from '../../utils/fieldSchemas';

interface InviteSheetProps {
  members: FamilyLink[];
  onClose: () => void;
}

export function InviteSheet({ members, onClose }: InviteSheetProps): ReactElement {
  const { family } = useSession();
  const emailInput = useRef<TextInput>(null);
  const isActiveMember = (email: string): boolean =>
    members.some((link) => link.status === 'active' && link.inviteEmail === email);
  const schema = z.object({
    email: emailSchema.refine((email) => !isActiveMember(email), t('shared.alreadyMember')),
  });
  const form = useForm({ defaultValues: { email: '' }, resolver: zodResolver(schema) });

  const invite = useAsyncAction(() =>
    form.handleSubmit(async ({ email }) => {
      try {
        await family.inviteViewer(email);
      } catch (error) {
        // On Android the sheet is a separate window, which would hide a toast.
        return form.setError('email', { message: describeError(error) });
      }
      onClose();
      showToast('success', t('shared.invitationSent', { email }));
    })(),
  );
  return (
    <BottomSheet
      title={t('shared.invite')}
      onShow={() => emailInput.current?.focus()}
      onClose={onClose}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <TextField
          {...useField(form, 'email')}
          label={t('auth.email')}
          hint={t('shared.inviteMessage')}
          placeholder={t('shared.invitePlaceholder')}
          icon="mail-outline"
          inputMode="email"
          ref={emailInput}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => invite.run()}
        />
      </ScrollView>
      <Button
        label={t('shared.sendInvitation')}
        isLoading={invite.isRunning}
        onPress={invite.run}
      />
    </BottomSheet>
  );
}
