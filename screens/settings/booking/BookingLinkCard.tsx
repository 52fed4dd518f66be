import clsx from 'clsx';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/surfaces/Card';
import { Chip } from '../../../components/surfaces/Chip';
import { Text } from '../../../components/text/Text';
import { useAppSelector } from '../../../hooks/useStore';
import { selectBusiness } from '../../../store/selectors/account';
import { BusinessLogo } from '../../business/BusinessLogo';
import type { BookingLink } from './useBookingLink';

const STRIPES = 9;

function Awning({ isOn }: { isOn: boolean }): ReactElement {
  const fills = isOn ? ['bg-brand', 'bg-brand-soft'] : ['bg-field-border', 'bg-well'];
  return (
    <View className="flex-row overflow-hidden rounded-t-card">
      {Array.from({ length: STRIPES }, (_, stripe) => (
        <View key={stripe} className={clsx('h-10 flex-1 rounded-b-full', fills[stripe % 2])} />
      ))}
    </View>
  );
}

/** The baker's shop window, open or shut. */
export function BookingLinkCard({
  link,
  isOn,
}: {
  link: BookingLink;
  isOn: boolean;
}): ReactElement {
  const { name, logoUrl } = useAppSelector(selectBusiness);
  return (
    <Card padding="none">
      <Awning isOn={isOn} />
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <BusinessLogo name={name} logoUrl={logoUrl} />
          <View className="flex-1 items-start gap-1">
            <Text variant="section" numberOfLines={3} className="max-w-full">
              {name}
            </Text>
            <Chip
              tone={isOn ? 'success' : 'neutral'}
              label={isOn ? 'Open for bookings' : 'Not taking bookings'}
            />
          </View>
        </View>
        <View className="gap-0.5 rounded-field bg-well px-3.5 py-2.5">
          <Text variant="caption">For your bio, your posts or your website</Text>
          <Text selectable variant="link">
            {link.url}
          </Text>
        </View>
        <ButtonRow>
          <Button
            variant="outline"
            size="small"
            icon={Copy}
            label="Copy link"
            onPress={link.copy}
          />
          <Button
            variant="outline"
            size="small"
            icon={ExternalLink}
            label="Open"
            spokenLabel="Open form"
            onPress={link.open}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}
