import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Events: undefined;
  People: { query?: string } | undefined;
  Scan: undefined;
  Saved: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  SessionExpired: undefined;
  Suspended: undefined;
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  EventDetail: { eventId: string };
  Attendees: { eventId: string };
  MemberProfile: { memberId: string; focusNote?: boolean };
  MyQr: undefined;
  EditProfile: undefined;
  Settings: undefined;
  BlockedMembers: undefined;
  Gallery: { eventId: string };
  PhotoViewer: { eventId: string; photoId: string };
  Leaderboard: undefined;
  Inbox: undefined;
  OrganizerPanel: undefined;
  ComposeNews: undefined;
};

export type RootStackScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;

export type TabScreenProps<Route extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Route>,
  RootStackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
