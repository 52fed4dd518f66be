import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Busy } from '../../../components/feedback/Busy';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { useServices } from '../../../contexts/ServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { LIFT } from '../../../theme/shape';
import type { DrawnPdf } from './useDrawnPdf';

interface PdfPagesProps {
  pdf: DrawnPdf;
  label: string;
}

function Pages({ pdf, label }: PdfPagesProps): ReactElement {
  const { device, views } = useServices();
  const toast = useToast();
  const openLink = (url: string): void => {
    device.openLink(url).catch(() => toast('Couldn’t open that link.', { tone: 'error' }));
  };

  if (pdf.uri) {
    return (
      <views.PdfViewer uri={pdf.uri} label={label} onPressLink={openLink} onError={pdf.fail} />
    );
  }
  if (!pdf.hasFailed) return <Busy label="Making the PDF" />;
  return (
    <ScrollView contentContainerClassName="grow px-4">
      <EmptyState
        icon={FileX}
        tone="danger"
        title="Couldn’t show the PDF"
        hint="Check that this phone has some free space."
        action={{ label: 'Try again', onPress: pdf.retry }}
      />
    </ScrollView>
  );
}

export function PdfPages(props: PdfPagesProps): ReactElement {
  return (
    <View className="flex-1 rounded-lg bg-card" style={LIFT.floating}>
      <View className="flex-1 overflow-hidden rounded-lg">
        <Pages {...props} />
      </View>
    </View>
  );
}
