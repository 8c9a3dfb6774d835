import type { EventSummary } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { strings } from '../../i18n/en';
import { formatShortDate, formatTime } from '../../utils/dates';

interface UploadRestriction {
  icon: IconName;
  title: string;
  message: string;
}

/** Returns why the event takes no photos at `now`, or null inside its upload window. */
export function getUploadRestriction(event: EventSummary, now: Date): UploadRestriction | null {
  const { uploadsOpenAt, uploadsCloseAt, timeZone } = event;
  const text = strings.gallery;

  if (event.status === 'cancelled') {
    return {
      icon: 'close-circle-outline',
      title: text.cancelledTitle,
      message: text.cancelledMessage,
    };
  }
  if (now < new Date(uploadsOpenAt)) {
    return {
      icon: 'time-outline',
      title: text.notOpenTitle,
      message: text.notOpenMessage(
        formatShortDate(uploadsOpenAt, timeZone),
        formatTime(uploadsOpenAt, timeZone),
      ),
    };
  }
  if (now > new Date(uploadsCloseAt)) {
    return {
      icon: 'lock-closed-outline',
      title: text.closedTitle,
      message: text.closedMessage(formatShortDate(uploadsCloseAt, timeZone)),
    };
  }
  return null;
}
