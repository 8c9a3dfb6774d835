import { useConfig } from '../../api/config';
import { AccountActions } from '../../components/AccountActions';
import { Button } from '../../components/Button';
import { ContactRow } from '../../components/ContactRow';
import { EmptyState } from '../../components/EmptyState';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuth } from '../../context/AuthContext';
import { strings } from '../../i18n/en';

export function SuspendedScreen() {
  const { member, endSession } = useAuth();
  const { data: config } = useConfig();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon="pause-circle-outline"
          tone="warning"
          title={strings.auth.suspended.title}
          message={strings.auth.suspended.message}
        />
        {config && (
          <RowGroup>
            <ContactRow email={config.contactEmail} />
          </RowGroup>
        )}
        {member ? (
          <AccountActions />
        ) : (
          <Button
            label={strings.auth.suspended.backToSignIn}
            variant="secondary"
            onPress={endSession}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
