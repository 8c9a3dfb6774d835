import { StyleSheet, View } from 'react-native';

import { Avatar, type AvatarMember } from './Avatar';

const OVERLAP_RATIO = 0.22;

interface AvatarStackProps {
  members: AvatarMember[];
  size?: number;
}

export function AvatarStack({ members, size = 26 }: AvatarStackProps) {
  return (
    <View style={styles.stack}>
      {members.map((member, index) => (
        <View key={member.id} style={index > 0 && { marginLeft: -size * OVERLAP_RATIO }}>
          <Avatar member={member} size={size} ringColor="surface" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
});
