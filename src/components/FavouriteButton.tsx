import { useIsFavourite, useUserData } from '@/hooks/useUserData';
import type { Species } from '@/types/species';

import { IconButton } from './IconButton';

export function FavouriteButton({ species }: { species: Species }) {
  const isFavourite = useIsFavourite(species.id);
  const toggleFavourite = useUserData((state) => state.toggleFavourite);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'accent' : 'textPrimary'}
      label={`${isFavourite ? 'Unstar' : 'Star'} ${species.nameEn}`}
      onPress={() => toggleFavourite(species.id)}
    />
  );
}
