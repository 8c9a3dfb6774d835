import { useEffect } from 'react';

import { usePhotos } from '../../api/photos';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { useTheme } from '../../styles/theme';
import { Lightbox } from './Lightbox';

/** The next page loads while this many photos, or fewer, follow the current one. */
const PREFETCH_DISTANCE = 5;

export function PhotoViewerScreen({ route, navigation }: RootStackScreenProps<'PhotoViewer'>) {
  const { eventId, photoId } = route.params;
  const { radii } = useTheme();
  const photosQuery = usePhotos(eventId);
  const { data: photos = [], hasNextPage, isFetching, isError, fetchNextPage } = photosQuery;
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const isNearEnd = photo !== undefined && photos.length - index - 1 <= PREFETCH_DISTANCE;

  useEffect(() => {
    if (isNearEnd && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isNearEnd, hasNextPage, isFetching, isError, fetchNextPage]);

  if (photo) {
    return (
      <Lightbox
        photos={photos}
        photo={photo}
        hasMore={hasNextPage}
        onSelect={({ id }) => navigation.setParams({ photoId: id })}
        onLoadError={() => void photosQuery.refetch({ cancelRefetch: false })}
        onClose={() => navigation.goBack()}
      />
    );
  }

  const text = strings.gallery.viewer;
  return (
    <Screen>
      <BackHeader />
      <QueryView query={photosQuery} skeleton={<Skeleton height={320} radius={radii.card} />}>
        {() => (
          <ScreenScrollView>
            <EmptyState
              icon="image-outline"
              title={text.notFoundTitle}
              message={text.notFoundMessage}
              action={{ label: text.backToGallery, onPress: () => navigation.goBack() }}
            />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
