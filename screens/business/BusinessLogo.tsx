import type { ReactElement } from 'react';
import { Avatar } from '../../components/graphics/Avatar';
import { usePhotoUri } from '../../hooks/usePhotoUri';

interface BusinessLogoProps {
  name: string;
  logoUrl: string | null | undefined;
  size?: 'large' | 'huge';
}

/** The logo, or the bakery's initials until there is one to show. */
export function BusinessLogo({ name, logoUrl, size = 'large' }: BusinessLogoProps): ReactElement {
  const { uri } = usePhotoUri(logoUrl || null);
  return <Avatar square size={size} name={name} logoUri={uri} />;
}
