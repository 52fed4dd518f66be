import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { Section } from '../layout/Section';
import { MenuRow } from './MenuRow';
import { Rows } from './Rows';

interface LinesSectionProps {
  title: string;
  addLabel: string;
  hint: string;
  onAdd: () => void;
  children: ReactNode;
}

export function LinesSection({
  title,
  addLabel,
  hint,
  onAdd,
  children,
}: LinesSectionProps): ReactElement {
  return (
    <Section title={title} className="gap-2">
      <Rows card>
        {children}
        <MenuRow
          icon={Plus}
          title={addLabel}
          titleColour="brand"
          subtitle={hint}
          spokenLabel={addLabel}
          chevron={false}
          onPress={onAdd}
        />
      </Rows>
    </Section>
  );
}
