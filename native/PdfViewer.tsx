import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewerProps } from '../services/views';
import { usePalette } from '../theme/usePalette';

const FIT_WIDTH = 0;

/** Change `uri` rather than remount it: unmounting in mid-draw can crash Android. */
export function PdfViewer({ uri, label, onPressLink, onError }: PdfViewerProps): ReactElement {
  const palette = usePalette();
  const source = useMemo(() => ({ uri }), [uri]);

  return (
    <View className="flex-1" role="document" aria-label={label}>
      <Pdf
        source={source}
        fitPolicy={FIT_WIDTH}
        trustAllCerts={false}
        onPressLink={onPressLink}
        onError={onError}
        renderActivityIndicator={() => <ActivityIndicator color={palette.brand} />}
        style={{ flex: 1, backgroundColor: palette.well }}
      />
    </View>
  );
}
