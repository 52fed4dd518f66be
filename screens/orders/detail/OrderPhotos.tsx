import clsx from 'clsx';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import pluralize from 'pluralize';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../../../components/buttons/Tappable';
import { PhotosDenied } from '../../../components/feedback/PhotosDenied';
import { Icon } from '../../../components/graphics/Icon';
import { Section } from '../../../components/layout/Section';
import { Text } from '../../../components/text/Text';
import { useAct } from '../../../hooks/useAct';
import { usePhotoAccess } from '../../../hooks/usePhotoAccess';
import { useWhenWritable } from '../../../hooks/useWhenWritable';
import { LIMITS } from '../../../shared/limits';
import type { Order } from '../../../shared/records/order';
import { addOrderPhotos, removeOrderPhoto } from '../../../store/actions/orders';
import { OrderPhoto } from '../OrderPhoto';
import { PhotoViewer } from './PhotoViewer';

const TILE = 'h-20 w-20 overflow-hidden rounded-field';

export function OrderPhotos({ order }: { order: Order }): ReactElement {
  const act = useAct();
  const whenWritable = useWhenWritable();
  const { isDenied, pickAndKeep } = usePhotoAccess();
  const [viewed, setViewed] = useState<string | null>(null);
  const urls = order.referencePhotoUrls;
  const room = LIMITS.orderPhotos - urls.length;

  async function pick(): Promise<void> {
    const added = await pickAndKeep(picker => picker.pickPhotos(room));
    if (added.length === 0) return;
    act(addOrderPhotos(order.id, added), {
      done: `${pluralize('photo', added.length, true)} added`,
    });
  }

  function remove(url: string): void {
    setViewed(null);
    act(removeOrderPhoto(order.id, url), { done: 'Photo removed', undo: true });
  }

  return (
    <Section title="Photos" className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2.5">
        {urls.map((url, index) => (
          <Tappable
            key={url}
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewed(url)}
            className={TILE}
          >
            <OrderPhoto url={url} label={`Photo ${index + 1}`} fit="cover" />
          </Tappable>
        ))}
        {room > 0 && !isDenied && (
          <Tappable
            onPress={() => whenWritable(pick)}
            className={clsx(
              TILE,
              'items-center justify-center gap-1 border border-dashed border-brand-mid px-3',
            )}
          >
            <Icon icon={ImagePlus} colour="brand" />
            <Text variant="chip" colour="brand" className="text-center">
              Add photos
            </Text>
          </Tappable>
        )}
        {urls.length === 0 && (
          <Text variant="secondary" className="flex-1">
            Keep the customer’s ideas here, and the finished cake for next time.
          </Text>
        )}
      </View>
      {isDenied && <PhotosDenied purpose="add cake photos" />}
      {viewed !== null && urls.includes(viewed) && (
        <PhotoViewer urls={urls} url={viewed} onView={setViewed} onRemove={() => remove(viewed)} />
      )}
    </Section>
  );
}
