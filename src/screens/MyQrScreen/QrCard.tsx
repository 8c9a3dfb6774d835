import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { Me } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { strings } from '../../i18n/en';
import { buildQrPayload } from '../../utils/qrPayload';
import { formatMemberHeadline } from '../../utils/text';
import { CheckInStatus } from './CheckInStatus';
import { AVATAR_SIZE, useStyles } from './styles';

/** The payload makes a symbol of 29 modules, and scanners need 4 white modules around it. */
const QUIET_ZONE_RATIO = 4 / 29;
const CODE_WIDTH_RATIO = 0.78;
const CODE_HEIGHT_RATIO = 0.4;
const MAX_CODE_SIZE = 320;

export function QrCard({ member }: { member: Me }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const codeSize = Math.floor(
    Math.min(width * CODE_WIDTH_RATIO, height * CODE_HEIGHT_RATIO, MAX_CODE_SIZE),
  );
  const headline = formatMemberHeadline(member);

  return (
    <View style={styles.card}>
      <View style={styles.avatar}>
        <Avatar member={member} size={AVATAR_SIZE} ringColor="white" />
      </View>
      <AppText role="heading" variant="title" align="center" numberOfLines={2} style={styles.name}>
        {member.name}
      </AppText>
      {headline ? (
        <AppText align="center" numberOfLines={2} style={styles.caption}>
          {headline}
        </AppText>
      ) : null}
      <View accessible role="img" aria-label={strings.myQr.codeLabel}>
        <QRCode
          value={buildQrPayload(member.qrToken)}
          size={codeSize}
          quietZone={Math.ceil(codeSize * QUIET_ZONE_RATIO)}
        />
      </View>
      <CheckInStatus />
    </View>
  );
}
