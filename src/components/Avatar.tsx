import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { getImageSource } from '../api/client';
import { avatarGradients } from '../styles/colors';
import { type ColorName, useTheme } from '../styles/theme';
import { hashString } from '../utils/random';
import { getInitials } from '../utils/text';
import { AppText } from './AppText';

const MIN_SIZE_FOR_TWO_INITIALS = 36;

export interface AvatarMember {
  id: string;
  name: string;
  photoUrl: string | null;
}

interface AvatarProps {
  member: AvatarMember;
  size?: number;
  ringColor?: ColorName;
}

export function Avatar({ member, size = 48, ringColor }: AvatarProps) {
  const { colors } = useTheme();
  const source = member.photoUrl === null ? null : getImageSource(member.photoUrl);
  const gradient =
    avatarGradients[hashString(member.id) % avatarGradients.length] ?? avatarGradients[0];
  const initials = getInitials(member.name).slice(0, size < MIN_SIZE_FOR_TWO_INITIALS ? 1 : 2);
  const ringStyle = ringColor && {
    padding: Math.max(2, Math.round(size / 24)),
    backgroundColor: colors[ringColor],
  };

  return (
    <View aria-hidden style={[{ width: size, height: size, borderRadius: size }, ringStyle]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.disc, { borderRadius: size }]}
      >
        <AppText
          variant="section"
          color="white"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials.join('')}
        </AppText>
        {source && (
          // recyclingKey clears the previous member's photo when a list row is reused.
          <Image
            accessibilityLabel=""
            source={source}
            recyclingKey={source.uri}
            style={StyleSheet.absoluteFill}
          />
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
