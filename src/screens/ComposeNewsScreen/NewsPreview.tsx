import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandGradient } from '../../components/BrandGradient';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { strings } from '../../i18n/en';
import type { NewsDraft } from './newsSchema';
import { useStyles } from './styles';

export function NewsPreview({ control }: { control: Control<NewsDraft> }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const title = useWatch({ control, name: 'title' }).trim();
  const body = useWatch({ control, name: 'body' }).trim();
  const text = strings.organizer.news;
  return (
    <View>
      <SectionTitle title={text.preview} />
      <View style={styles.backdrop}>
        <View style={styles.notification}>
          {!isLargeText && (
            <BrandGradient style={styles.icon}>
              <Icon name="megaphone" size={20} color="white" />
            </BrandGradient>
          )}
          <View style={styles.notificationText}>
            <View style={styles.notificationHeader}>
              <AppText
                variant="rowTitle"
                color={title ? 'text' : 'textSecondary'}
                style={styles.notificationTitle}
              >
                {title || text.previewTitle}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {text.previewTime}
              </AppText>
            </View>
            <AppText variant="secondary" color={body ? 'text' : 'textSecondary'}>
              {body || text.previewBody}
            </AppText>
          </View>
        </View>
      </View>
      <AppText variant="secondary" color="textSecondary" style={styles.audience}>
        {text.audience}
      </AppText>
    </View>
  );
}
