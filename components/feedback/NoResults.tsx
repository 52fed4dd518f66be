import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface NoResultsProps {
  query: string;
  onClear: () => void;
}

export function NoResults({ query, onClear }: NoResultsProps): ReactElement {
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="Nothing found"
      hint={`Nothing here matches “${query.trim()}”. Check the spelling or try fewer letters.`}
      secondaryAction={{ label: 'Show everything', onPress: onClear }}
    />
  );
}
