import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { landmarks } from '@/data/guide';
import { formatDepth } from '@/domain/format';

import { Definition } from './Definition';

export function LandmarkSources() {
  return (
    <>
      <AppText color="textBody">
        The Star Map marks these depths and heights to give the dive a sense of scale.
      </AppText>
      <ListCard>
        {landmarks.map(({ id, label, depthM, source }) => (
          <Definition
            key={id}
            term={`${formatDepth(depthM)} · ${label}`}
            text={`“${source.title}”, ${source.publisher}`}
          />
        ))}
      </ListCard>
    </>
  );
}
