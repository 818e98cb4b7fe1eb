import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, parseAnyInviteCode } from '@pitsplit/shared';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { createParsedField } from '@/lib/forms/createParsedField';
import { playErrorHaptic } from '@/lib/haptics';
import { describeInviteError, isCodeRefused } from '@/lib/invite/describeInviteError';
import { isPastedText } from '@/lib/invite/inviteLink';
import { usePreviewInvite } from '@/lib/queries/invites';
import { getAcceptLabel, useInviteAcceptance } from './useInviteAcceptance';

const LOOKUP_DELAY_MS = 400;

const codeSchema = z.object({ code: createParsedField(parseAnyInviteCode) });

/**
 * The field for every kind of code. Six typed characters may be the start of a group's code, and the
 * server counts wrong codes, so those are looked up only on request. Any other code is looked up by
 * itself. A friend's code can be submitted without a lookup.
 */
export function useInviteCodeForm() {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const text = useWatch({ control, name: 'code' });
  const [isPasted, setIsPasted] = useState(false);
  const preview = usePreviewInvite();
  const acceptance = useInviteAcceptance((message) => setError('code', { message }));

  const parsed = parseAnyInviteCode(text);
  const code = parsed.ok ? parsed.value : null;
  const isFriendCode = code?.length === INVITE_CODE_LENGTH;
  const lookup = preview.variables === code ? preview : undefined;
  const invite = lookup?.data;

  const { mutate: lookUpCode } = preview;
  const codeToLookUp = !lookup && (isPasted || !isFriendCode) ? code : null;
  useEffect(() => {
    if (codeToLookUp === null) return;
    const timer = setTimeout(
      () => lookUpCode(codeToLookUp, { onSuccess: Keyboard.dismiss }),
      LOOKUP_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [codeToLookUp, lookUpCode]);

  const submit = handleSubmit(({ code: submittedCode }) => {
    setIsPasted(false);
    if (invite) acceptance.acceptInvite(submittedCode, invite);
    else if (isFriendCode) acceptance.addFriend(submittedCode);
    else lookUpCode(submittedCode, { onSuccess: Keyboard.dismiss });
  }, playErrorHaptic);

  function getLookupError(): string | undefined {
    if (code === null || !lookup?.error) return undefined;
    const isRelevant = !isFriendCode || !isPasted || isCodeRefused(lookup.error);
    return isRelevant ? describeInviteError(lookup.error, code) : undefined;
  }

  function getSubmitLabel(): string {
    if (invite) return getAcceptLabel(invite);
    return isFriendCode || text.length <= INVITE_CODE_LENGTH ? 'Add friend' : 'Check code';
  }

  function startOver() {
    reset();
    preview.reset();
    acceptance.clearAddedFriend();
  }

  const hasError = formState.errors.code !== undefined;
  const canRequestLookup = isFriendCode && !lookup && !isPasted && !hasError;
  const isLookingUp = lookup?.isPending ?? false;
  return {
    control,
    code,
    invite,
    acceptance,
    handleTextChange: (newText: string) => setIsPasted(isPastedText(text, newText)),
    isLookingUp,
    lookupError: getLookupError(),
    /** Defined while the field holds a friend's code that will not be looked up by itself. */
    requestLookup: canRequestLookup ? () => lookUpCode(code) : undefined,
    submit: () => void submit(),
    submitLabel: getSubmitLabel(),
    isSubmitting: acceptance.isPending || (isLookingUp && !isFriendCode),
    startOver,
  };
}
