import { View } from 'react-native';

import { isNetworkError } from '../../api/errors';
import type { EventQuery } from '../../api/events';
import { RetryNotice } from '../../components/RetryNotice';
import { SectionTitle } from '../../components/SectionTitle';
import { strings } from '../../i18n/en';
import { DescriptionSkeleton } from './EventDetailSkeleton';
import { Markdown } from './Markdown';
import { Speakers } from './Speakers';
import { useStyles } from './styles';

/** Renders the fields that a list's summary lacks, so they load after the rest of the screen. */
export function EventDescription({ query }: { query: EventQuery }) {
  const text = strings.eventDetail;
  const styles = useStyles();
  const { detail, error, isFetching, isPaused, refetch } = query;

  if (!detail) {
    if (isFetching) return <DescriptionSkeleton />;
    const needsConnection = isPaused || isNetworkError(error);
    return (
      <RetryNotice
        title={needsConnection ? text.detailsNeedConnection : text.detailsFailed}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <View style={styles.sections}>
      {detail.speakers.length > 0 && <Speakers speakers={detail.speakers} />}
      {detail.description.trim() !== '' && (
        <View>
          <SectionTitle title={text.about} />
          <Markdown source={detail.description} />
        </View>
      )}
    </View>
  );
}
