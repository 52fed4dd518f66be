import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/text/Text';
import { methodParts } from '../../../shared/recipes/method';

interface MethodStepsProps {
  method: string;
  onEdit: () => void;
}

export function MethodSteps({ method, onEdit }: MethodStepsProps): ReactElement {
  const parts = methodParts(method);
  if (parts.length === 0) {
    return (
      <Section title="Method" action={{ label: 'Add method', onPress: onEdit }}>
        <Text variant="note">Keep the steps here, to hand while you bake.</Text>
      </Section>
    );
  }
  return (
    <Section title="Method" className="gap-3 pb-1">
      {parts.map(({ text, step }, index) =>
        step === null ? (
          <Text key={index} variant="overline" role="heading" aria-level={3} className="pt-1">
            {text}
          </Text>
        ) : (
          <View key={index} accessible className="flex-row items-start gap-3">
            <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-brand-tint px-1">
              <Text variant="monogram" colour="brand">
                {step}
              </Text>
            </View>
            <Text variant="lead" colour="ink" className="flex-1 pt-1">
              {text}
            </Text>
          </View>
        ),
      )}
    </Section>
  );
}
