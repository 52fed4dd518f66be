import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/graphics/Icon';
import { Card } from '../../components/surfaces/Card';
import { Text } from '../../components/text/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccount, selectBusiness } from '../../store/selectors/account';
import { BusinessLogo } from './BusinessLogo';

const LONG_NAME = 24;

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { name, logoUrl, contactEmail } = useAppSelector(selectBusiness);
  const account = useAppSelector(selectAccount);

  return (
    <Card
      padding="snug"
      spokenLabel={`${name}, business profile`}
      onPress={() => navigation.navigate('ProfileSettings')}
      className="flex-row items-center gap-3"
    >
      <BusinessLogo name={name} logoUrl={logoUrl} />
      <View className="flex-1 gap-0.5">
        <Text variant={name.length > LONG_NAME ? 'monogram' : 'section'} numberOfLines={4}>
          {name || 'Your bakery'}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {contactEmail ?? account?.email}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={18} colour="muted" />
    </Card>
  );
}
