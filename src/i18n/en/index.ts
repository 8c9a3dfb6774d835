import { attendees } from './attendees';
import { auth } from './auth';
import { blockedMembers } from './blockedMembers';
import { common } from './common';
import { errors } from './errors';
import { eventDetail } from './eventDetail';
import { events } from './events';
import { gallery } from './gallery';
import { inbox } from './inbox';
import { leaderboard } from './leaderboard';
import { me } from './me';
import { memberProfile } from './memberProfile';
import { myQr } from './myQr';
import { organizer } from './organizer';
import { people } from './people';
import { profileForm } from './profileForm';
import { registration } from './registration';
import { report } from './report';
import { saved } from './saved';
import { scan } from './scan';
import { settings } from './settings';

export const strings = {
  attendees,
  auth,
  blockedMembers,
  common,
  errors,
  eventDetail,
  events,
  gallery,
  inbox,
  leaderboard,
  me,
  memberProfile,
  myQr,
  organizer,
  people,
  profileForm,
  registration,
  report,
  saved,
  scan,
  settings,
};
