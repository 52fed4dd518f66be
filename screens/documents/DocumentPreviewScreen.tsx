import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { InnerScreen } from '../../components/layout/InnerScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/params';
import { selectDocumentView } from '../../store/selectors/documents';
import { DocumentPreview } from './preview/DocumentPreview';

export function DocumentPreviewScreen({
  navigation,
  route: { params },
}: ScreenProps<'DocumentPreview'>): ReactElement {
  const view = useAppSelector(state => selectDocumentView(state, params.documentId));
  return view ? (
    <DocumentPreview view={view} />
  ) : (
    <InnerScreen title="Draft">
      <EmptyState
        icon={FileX}
        tone="neutral"
        title="This draft was discarded"
        hint="You can make a new one from its order."
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </InnerScreen>
  );
}
