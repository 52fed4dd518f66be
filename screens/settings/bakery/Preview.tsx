import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../components/surfaces/Card';
import { Text } from '../../../components/text/Text';

interface PreviewProps {
  caption: string;
  children: ReactNode;
}

/** A cutting from a quote or invoice, which follows the fields as they are typed. */
export function Preview({ caption, children }: PreviewProps): ReactElement {
  return (
    <Card tone="brand" padding="snug" className="mb-1 gap-2.5">
      <Text variant="overline" colour="brand">
        {caption}
      </Text>
      <Card className="mb-0.5 gap-3">{children}</Card>
    </Card>
  );
}
