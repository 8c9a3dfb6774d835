import { View } from 'react-native';

import type { QueuedReport } from '../../api/generated';
import type { ModerationAction } from '../../api/organizer';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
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
    <Card style={styles.reportCard}>
      <View style={styles.chips}>
        <Chip tone="danger" icon="flag" label={strings.report.reasons[report.reason]} />
        <Chip label={text.targets[report.targetType]} />
      </View>
      <ReportedContent report={report} />
      <View style={styles.reportNote}>
        {report.text ? <AppText>{report.text}</AppText> : null}
        <AppText variant="secondary" color="textSecondary">
          {joinDetails(reporter, formatRecentDate(report.createdAt, now))}
        </AppText>
      </View>
      <View style={styles.reportActions}>
        {getReportActions(report).map((action) => (
          <Button
            key={action.kind}
            label={strings.organizer.actions[action.kind].label}
            variant="secondary"
            isCompact
            onPress={() => onAction(action)}
            style={styles.reportAction}
          />
        ))}
      </View>
    </Card>
  );
}
