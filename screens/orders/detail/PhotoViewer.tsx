import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/buttons/IconButton';
import { useBottomMargin } from '../../../components/layout/clearance';
import { Text } from '../../../components/text/Text';
import { OrderPhoto } from '../OrderPhoto';

const MOST_ZOOM = 4;

interface PhotoViewerProps {
  urls: readonly string[];
  url: string;
  /** Null closes the viewer. */
  onView: (url: string | null) => void;
  onRemove: () => void;
}

export function PhotoViewer({ urls, url, onView, onRemove }: PhotoViewerProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const index = urls.indexOf(url);
  const label = `Photo ${index + 1} of ${urls.length}`;
  const close = (): void => onView(null);
  const step = (by: number): void => onView(urls.at((index + by) % urls.length) ?? null);

  return (
    <Modal statusBarTranslucent animationType="fade" aria-label={label} onRequestClose={close}>
      <StatusBar barStyle="light-content" />
      <View
        className="flex-1 gap-3 bg-night"
        style={{ paddingTop: top, paddingBottom: bottomMargin }}
      >
        <View className="flex-row items-center justify-between px-gutter pt-3">
          <IconButton icon={X} label="Close" variant="night" onPress={close} />
          <Text variant="strong" colour="onNight" aria-live="polite">
            {label}
          </Text>
          <IconButton icon={Trash2} label="Remove photo" variant="night" onPress={onRemove} />
        </View>
        <ScrollView key={url} maximumZoomScale={MOST_ZOOM} contentContainerClassName="grow">
          <OrderPhoto url={url} label={label} fit="contain" />
        </ScrollView>
        {urls.length > 1 && (
          <View className="flex-row justify-center gap-8">
            <IconButton
              icon={ChevronLeft}
              label="Previous photo"
              variant="night"
              onPress={() => step(-1)}
            />
            <IconButton
              icon={ChevronRight}
              label="Next photo"
              variant="night"
              onPress={() => step(1)}
            />
          </View>
        )}
      </View>
    </Modal>
  );
}
