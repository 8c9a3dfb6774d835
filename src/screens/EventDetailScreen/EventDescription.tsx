import { View } from 'react-native';

import { isNetworkError } from '../../api/errors';
import type { EventQuery } from '../../api/events';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SectionTitle } from '../../components/SectionTitle';
import { strings } from '../../i18n/en';
import { DescriptionSkeleton } from './EventDetailSkeleton';
import { Markdown } from './Markdown';
import { Speakers } from './Speakers';
import { useStyles } from './styles';

/** Renders the fields that a list's summary lacks, so they load after the rest of the screen. */
export function EventDescription({ query }: { query: EventQuery }) {
  const styles = useStyles();
  const { detail, error, isFetching, isPaused, refetch } = query;

  if (!detail) {
    if (isFetching) return <DescriptionSkeleton />;
    const needsConnection = isPaused || isNetworkError(error);
    return (
      <Notice
        icon={needsConnection ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={needsConnection ? strings.common.needsConnection : strings.common.loadFailed}
        message={strings.eventDetail.detailsUnavailable}
        trailing={
          <Button
            label={strings.common.retry}
            variant="ghost"
            isCompact
            onPress={() => void refetch()}
          />
        }
      />
    );
  }
  return (
    <View style={styles.sections}>
      {detail.speakers.length > 0 && <Speakers speakers={detail.speakers} />}
      {detail.description.trim() !== '' && (
        <View>
          <SectionTitle title={strings.eventDetail.about} />
          <Markdown source={detail.description} />
        </View>
      )}
    </View>
  );
}
