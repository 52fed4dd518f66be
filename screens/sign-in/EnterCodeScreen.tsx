import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { IconTile } from '../../components/graphics/IconTile';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { Text } from '../../components/text/Text';
import { useToast } from '../../contexts/ToastContext';
import type { ScreenProps } from '../../navigation/params';
import { RefusedError } from '../../services/api';
import { describeFailure } from '../../services/describeFailure';
import { CODE_LENGTH } from '../../shared/account/signInCode';
import { CodeField } from './CodeField';
import { useRequestCode, useVerifyCode } from './useSignIn';

interface Trouble {
  withCode?: string;
  withServer?: string;
}

export function EnterCodeScreen({ route }: ScreenProps<'EnterCode'>): ReactElement {
  const { email } = route.params;
  const toast = useToast();
  const verify = useVerifyCode(email);
  const request = useRequestCode();
  const [code, setCode] = useState('');
  const [trouble, setTrouble] = useState<Trouble>({});

  const onError = (error: Error): void => {
    if (error instanceof RefusedError && error.reply.code === 'invalid_code') {
      setCode('');
      setTrouble({ withCode: 'That code is wrong or has expired. Check it, or send a new one.' });
    } else {
      setTrouble({ withServer: describeFailure(error) });
    }
  };

  const submit = (entered: string): void => {
    if (entered.length < CODE_LENGTH) setTrouble({ withCode: 'Enter all six digits' });
    else if (!verify.isPending) verify.mutate(entered, { onError });
  };

  const enter = (entered: string): void => {
    setCode(entered);
    setTrouble({});
    if (entered !== code && entered.length === CODE_LENGTH) submit(entered);
  };

  const resend = (): void => {
    enter('');
    request.mutate(email, { onError, onSuccess: () => toast('A new code is on its way') });
  };

  return (
    <InnerScreen
      title="Sign in"
      footer={<Button label="Sign in" busy={verify.isPending} onPress={() => submit(code)} />}
    >
      <View className="gap-2 pb-3 pt-4">
        <IconTile icon={MailCheck} tone="brand" />
        <Text variant="headline" role="heading" aria-level={2} className="pt-2">
          Check your email
        </Text>
        <Text colour="muted">
          We sent a six-digit code to <Text variant="strong">{email}</Text>. It works for ten
          minutes.
        </Text>
      </View>
      <CodeField value={code} error={trouble.withCode} onChange={enter} />
      {trouble.withServer ? <Notice tone="danger" title={trouble.withServer} /> : null}
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="note">Not in your inbox or spam?</Text>
        <TextButton label="Send a new code" disabled={request.isPending} onPress={resend} />
      </View>
    </InnerScreen>
  );
}
