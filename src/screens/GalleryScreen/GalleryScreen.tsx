import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { View } from 'react-native';

import { useEvent } from '../../api/events';
import type { EventPhoto } from '../../api/generated';
import { usePhotos } from '../../api/photos';
import type { PhotoUpload } from '../../api/photoUploadQueue';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import type { RootStackScreenProps } from '../../constants/routes';
import { usePhotoUploads } from '../../context/PhotoUploadContext';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { AddPhotosBar } from './AddPhotosBar';
import { FailedUploadsNotice } from './FailedUploadsNotice';
import { GridSkeleton } from './GridSkeleton';
import { PhotoTile } from './PhotoTile';
import { COLUMN_COUNT, useStyles } from './styles';
import { getUploadRestriction } from './uploadRestriction';
import { UploadTile } from './UploadTile';

type GridItem = EventPhoto | PhotoUpload;

const isUpload = (item: GridItem) => 'uploadId' in item;
const getItemKey = (item: GridItem) => (isUpload(item) ? item.uploadId : item.id);
const getItemType = (item: GridItem) => (isUpload(item) ? 'upload' : 'photo');

function renderItem({ item }: { item: GridItem }) {
  return isUpload(item) ? <UploadTile upload={item} /> : <PhotoTile photo={item} />;
}

const firstPhotoPrompt = {
  icon: 'images-outline',
  title: strings.gallery.emptyTitle,
  message: strings.gallery.emptyMessage,
} as const;

export function GalleryScreen({ navigation, route }: RootStackScreenProps<'Gallery'>) {
  const { eventId } = route.params;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const now = useNow();
  const { data: event } = useEvent(eventId);
  const photosQuery = usePhotos(eventId);
  const uploads = usePhotoUploads(eventId);
  const items = [...uploads, ...(photosQuery.data ?? [])];
  const restriction = event ? getUploadRestriction(event, now) : null;
  const backAction = { label: strings.common.backToEvent, onPress: () => navigation.goBack() };

  const header = (
    <View style={styles.notices}>
      {restriction && <Notice {...restriction} />}
      <FailedUploadsNotice uploads={uploads} />
    </View>
  );
  const hasNotice = restriction !== null || uploads.some(({ status }) => status === 'failed');

  return (
    <Screen>
      <BackHeader title={strings.gallery.title} subtitle={event?.title} />
      <OfflineBanner message={restriction ? undefined : strings.gallery.offlineMessage} />
      <QueryList
        ref={listRef}
        query={photosQuery}
        items={items}
        numColumns={COLUMN_COUNT}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={hasNotice && items.length > 0 ? header : null}
        skeleton={<GridSkeleton />}
        empty={
          restriction ? (
            <EmptyState {...restriction} action={backAction} />
          ) : (
            <EmptyState {...firstPhotoPrompt} />
          )
        }
      />
      {photosQuery.data && !restriction && (
        <AddPhotosBar eventId={eventId} onAdd={() => listRef.current?.scrollToTop()} />
      )}
    </Screen>
  );
}
