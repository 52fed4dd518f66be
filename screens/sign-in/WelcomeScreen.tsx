import { zodResolver } from '@hookform/resolvers/zod';
import Calculator from 'lucide-react-native/icons/calculator';
import Package from 'lucide-react-native/icons/package';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { FormText } from '../../components/fields/formFields';
import { BrandMark } from '../../components/graphics/BrandMark';
import { IconTile } from '../../components/graphics/IconTile';
import { Footer } from '../../components/layout/Footer';
import { Page } from '../../components/layout/Page';
import { PageBody } from '../../components/layout/PageBody';
import { SNUG_TEXT_GROWTH, Text } from '../../components/text/Text';
import type { ScreenProps } from '../../navigation/params';
import { describeFailure } from '../../services/describeFailure';
import { TRIAL_DAYS } from '../../shared/account/access';
import { typedEmail } from '../../shared/forms/typed';
import { ClosedNotice } from './ClosedNotice';
import { useRequestCode } from './useSignIn';

const EMAIL_FORM = z.object({ email: typedEmail });

const BENEFITS = [
  { icon: Calculator, text: 'See your profit before you say yes' },
  { icon: Send, text: 'Send quotes by WhatsApp or email' },
  { icon: Package, text: 'Know what is running low' },
];

function Introduction(): ReactElement {
  return (
    <View className="grow justify-center gap-3 pt-4">
      <BrandMark />
      <View className="gap-2 pb-3 pt-4">
        <Text variant="display" role="heading" maxFontSizeMultiplier={SNUG_TEXT_GROWTH}>
          Crumbcoat
        </Text>
        <Text variant="lead">{'Price every cake with confidence,\nand never miss an order.'}</Text>
      </View>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} className="flex-row items-center gap-3">
          <IconTile icon={icon} tone="brand" size="small" />
          <Text variant="strong" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(EMAIL_FORM),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => {
    if (request.isPending) return;
    request.mutate(email, { onSuccess: () => navigation.navigate('EnterCode', { email }) });
  });

  return (
    <Page>
      <PageBody>
        <ClosedNotice />
        <Introduction />
      </PageBody>
      <Footer plain>
        {request.error && <Notice tone="danger" title={describeFailure(request.error)} />}
        <FormText
          control={control}
          name="email"
          label="Email"
          kind="email"
          placeholder="you@yourbakery.com"
          autoComplete="email"
          enterKeyHint="send"
          onSubmit={submit}
        />
        <Button
          label="Email me a code"
          busy={request.isPending}
          onPress={submit}
          className="my-1"
        />
        <Text variant="secondary" className="text-center">
          {TRIAL_DAYS} days free. No card needed.
        </Text>
      </Footer>
    </Page>
  );
}
