import { useConfig } from '../../api/config';
import { AccountActions } from '../../components/AccountActions';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useAuth } from '../../context/AuthContext';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { strings } from '../../i18n/en';

export function SuspendedScreen() {
  const openUrl = useOpenUrl();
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
            <ListRow
              icon="mail-outline"
              title={strings.auth.suspended.contact}
              subtitle={config.contactEmail}
              onPress={() => openUrl(`mailto:${config.contactEmail}`)}
            />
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
