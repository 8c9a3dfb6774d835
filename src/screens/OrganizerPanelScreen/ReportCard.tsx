import { View } from 'react-native';

import type { QueuedReport } from '../../api/generated';
import type { ModerationAction } from '../../api/organizer';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { moderationKinds } from '../../components/moderationKinds';
import { RowGroup } from '../../components/RowGroup';
import { useNow } from '../../hooks/useNow';
import { strings } from '../../i18n/en';
import { formatRecentDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getReportActions } from './reportActions';
import { ReportedContent } from './ReportedContent';
import { useStyles } from './styles';

interface ReportCardProps {
  report: QueuedReport;
  onAction: (action: ModerationAction) => void;
}

export function ReportCard({ report, onAction }: ReportCardProps) {
  const styles = useStyles();
  const now = useNow();
  const text = strings.organizer.reports;
  const reporter = report.reporterName
    ? text.reportedBy(report.reporterName)
    : text.reportedAnonymously;

  return (
    <View style={styles.reportCard}>
      <RowGroup>
        <View style={styles.reportDetails}>
          <View style={styles.chips}>
            <Chip tone="danger" icon="flag" label={strings.report.reasons[report.reason]} />
            <Chip label={text.targets[report.targetType]} />
          </View>
          <ReportedContent report={report} />
          {report.text ? (
            <View style={styles.reportText}>
              <AppText>{report.text}</AppText>
            </View>
          ) : null}
          <AppText variant="caption" color="textSecondary">
            {joinDetails(reporter, formatRecentDate(report.createdAt, now))}
          </AppText>
        </View>
        {getReportActions(report).map((action) => (
          <ListRow
            key={action.kind}
            title={strings.organizer.actions[action.kind].label}
            {...moderationKinds[action.kind]}
            trailing={null}
            onPress={() => onAction(action)}
          />
        ))}
      </RowGroup>
    </View>
  );
}
