import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { httpClient } from '../src/api/client';
import { getMe } from '../src/api/generated';
import { ActionSheet } from '../src/components/ActionSheet';
import { Button } from '../src/components/Button';
import { showErrorToast } from '../src/components/Toast';
import { useAuth } from '../src/context/AuthContext';

const TEST_LOGINS = [
  { label: 'Alex Moreno, member', email: 'alex@example.com', icon: 'person-outline' },
  { label: 'Priya Raman, organizer', email: 'priya@example.com', icon: 'shield-outline' },
] as const;

async function createDevSession(email: string) {
  const { token } = (await httpClient.post<{ token: string }>('/dev/sessions', { email })).data;
  const { data: member } = await getMe({ headers: { Authorization: `Bearer ${token}` } });
  return { token, member };
}

/** Signs in as a member of the demo community without an email code. */
export function TestLogins() {
  const insets = useSafeAreaInsets();
  const { stage, startSession } = useAuth();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (stage !== 'signedOut') return null;

  return (
    <View testID="test-logins" style={[styles.corner, { marginTop: insets.top }]}>
      <Button
        label="Test logins"
        icon="flask-outline"
        variant="overlay"
        isCompact
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Test logins"
        actions={TEST_LOGINS.map(({ label, email, icon }) => ({
          label,
          icon,
          onPress: () => createDevSession(email).then(startSession).catch(showErrorToast),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 8, right: 12 } });
