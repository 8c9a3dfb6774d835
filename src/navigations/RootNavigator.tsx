import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

import { PhotoUploadProvider } from '../components/PhotoUploadProvider';
import type { RootStackParamList } from '../constants/routes';
import { useAuth } from '../context/AuthContext';
import { AttendeesScreen } from '../screens/AttendeesScreen/AttendeesScreen';
import { BlockedMembersScreen } from '../screens/BlockedMembersScreen/BlockedMembersScreen';
import { ComposeNewsScreen } from '../screens/ComposeNewsScreen/ComposeNewsScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen/EditProfileScreen';
import { EventDetailScreen } from '../screens/EventDetailScreen/EventDetailScreen';
import { GalleryScreen } from '../screens/GalleryScreen/GalleryScreen';
import { InboxScreen } from '../screens/InboxScreen/InboxScreen';
import { LeaderboardScreen } from '../screens/LeaderboardScreen/LeaderboardScreen';
import { MemberProfileScreen } from '../screens/MemberProfileScreen/MemberProfileScreen';
import { MyQrScreen } from '../screens/MyQrScreen/MyQrScreen';
import { OrganizerPanelScreen } from '../screens/OrganizerPanelScreen/OrganizerPanelScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen/PhotoViewerScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen/ProfileSetupScreen';
import { SessionExpiredScreen } from '../screens/SessionExpiredScreen/SessionExpiredScreen';
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen';
import { SignInScreen } from '../screens/SignInScreen/SignInScreen';
import { SuspendedScreen } from '../screens/SuspendedScreen/SuspendedScreen';
import { VerifyCodeScreen } from '../screens/VerifyCodeScreen/VerifyCodeScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const renderLayout = ({ children }: PropsWithChildren) => (
  <PhotoUploadProvider>{children}</PhotoUploadProvider>
);

export function RootNavigator() {
  const { stage } = useAuth();

  return (
    <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
      {stage === 'expired' && (
        <Stack.Screen name="SessionExpired" component={SessionExpiredScreen} />
      )}
      {(stage === 'signedOut' || stage === 'expired') && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </>
      )}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'profileSetup' && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === 'active' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Attendees" component={AttendeesScreen} />
          <Stack.Screen name="MemberProfile" component={MemberProfileScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="Inbox" component={InboxScreen} />
          <Stack.Screen name="OrganizerPanel" component={OrganizerPanelScreen} />
          <Stack.Screen name="ComposeNews" component={ComposeNewsScreen} />
          <Stack.Screen
            name="MyQr"
            component={MyQrScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            // A swipe on this screen changes the photo.
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
