import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { useFavouriteSpecies, useLitSpeciesIds, useUserData } from '@/hooks/useUserData';

import { DestructiveRow } from './DestructiveRow';

export function GalaxySection() {
  const litCount = useLitSpeciesIds().size;
  const favouriteCount = useFavouriteSpecies().length;
  const clearSightings = useUserData((state) => state.clearSightings);
  const clearFavourites = useUserData((state) => state.clearFavourites);
  const litStarsText = litCount === 1 ? 'Your lit star' : `Your ${litCount} lit stars`;
  const favouritesText =
    favouriteCount === 1 ? 'Your starred species' : `Your ${favouriteCount} starred species`;
  return (
    <Section title="Your galaxy" titleSize="small">
      <ListCard>
        <DestructiveRow
          icon="refresh"
          title="Reset progress"
          summary={`${litCount} lit`}
          isDisabled={litCount === 0}
          consequence={`${litStarsText} will go dark. Your starred species and settings stay. This can’t be undone.`}
          confirmLabel="Reset"
          onConfirm={clearSightings}
        />
        <DestructiveRow
          icon="trash-outline"
          title="Clear starred"
          summary={`${favouriteCount} starred`}
          isDisabled={favouriteCount === 0}
          consequence={`${favouritesText} will be removed from the Starred list. Lit stars stay lit. This can’t be undone.`}
          confirmLabel="Clear"
          onConfirm={clearFavourites}
        />
      </ListCard>
    </Section>
  );
}
