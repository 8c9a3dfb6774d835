import { useState } from 'react';

import type { ModerationAction } from '../../api/organizer';
import { BackHeader } from '../../components/BackHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ModerationSheet } from '../../components/ModerationSheet';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { RootStackScreenProps } from '../../constants/routes';
import { strings } from '../../i18n/en';
import { AuditLog } from './AuditLog';
import { ReportQueue } from './ReportQueue';
import { StatusTab } from './StatusTab';
import { SuspendedMemberList } from './SuspendedMemberList';

const tabOptions = (['reports', 'suspended', 'history', 'status'] as const).map((value) => ({
  value,
  label: strings.organizer.tabs[value],
}));

type Tab = (typeof tabOptions)[number]['value'];

export function OrganizerPanelScreen({ navigation }: RootStackScreenProps<'OrganizerPanel'>) {
  const [tab, setTab] = useState<Tab>('reports');
  // The action outlives the sheet's visibility, so that its text stays while the sheet closes.
  const [action, setAction] = useState<ModerationAction>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function confirmAction(nextAction: ModerationAction) {
    setAction(nextAction);
    setIsSheetVisible(true);
  }

  return (
    <Screen>
      <BackHeader title={strings.organizer.title} />

      <OfflineBanner message={strings.organizer.offlineMessage} />
      <SegmentedControl options={tabOptions} value={tab} onChange={setTab} />
      {tab === 'reports' && <ReportQueue onAction={confirmAction} />}
      {tab === 'suspended' && <SuspendedMemberList onAction={confirmAction} />}
      {tab === 'history' && <AuditLog />}
      {tab === 'status' && <StatusTab />}
      <BottomBar>
        <Button
          label={strings.organizer.news.compose}
          icon="megaphone-outline"
          onPress={() => navigation.navigate('ComposeNews')}
        />
      </BottomBar>
      {action && (
        <ModerationSheet
          action={action}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
