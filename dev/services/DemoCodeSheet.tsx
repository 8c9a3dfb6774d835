import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import { useState } from 'react';
import { Platform } from 'react-native';

import { BottomSheet } from '../../src/components/BottomSheet';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { ListRow } from '../../src/components/ListRow';
import { QueryView } from '../../src/components/QueryView';
import { RowGroup } from '../../src/components/RowGroup';
import { TextField } from '../../src/components/TextField';
import { buildQrPayload } from '../../src/utils/qrPayload';
import { setPermission } from './preview/permissions';

interface DemoMember {
  id: string;
  name: string | null;
  email: string;
  qrToken: string;
  isAtLiveEvent: boolean;
}

interface DemoCodeSheetProps {
  apiUrl: string;
  isVisible: boolean;
  onClose: () => void;
  onPick: (payload: string) => void;
}

async function fetchDemoMembers(apiUrl: string): Promise<DemoMember[]> {
  const { data } = await axios.get<{ items: DemoMember[] }>(`${apiUrl}/dev/members`);
  return data.items.sort(
    (first, second) => Number(second.isAtLiveEvent) - Number(first.isAtLiveEvent),
  );
}

export function DemoCodeSheet({ apiUrl, isVisible, onClose, onPick }: DemoCodeSheetProps) {
  const [typedCode, setTypedCode] = useState('');
  const membersQuery = useQuery({
    queryKey: [{ _id: 'listDemoMembers', apiUrl }],
    queryFn: () => fetchDemoMembers(apiUrl),
    enabled: isVisible,
    staleTime: 0,
  });

  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} title="Scan a demo member">
      <TextField
        label="Type a code"
        placeholder="app://m/…"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        value={typedCode}
        onChangeText={setTypedCode}
        onSubmitEditing={() => onPick(typedCode.trim())}
      />
      {Platform.OS === 'web' && (
        <Button
          label="Simulate a denied camera"
          variant="secondary"
          isCompact
          onPress={() => setPermission('camera', 'denied')}
        />
      )}
      <QueryView query={membersQuery}>
        {(members) => (
          <RowGroup>
            {members.map((member) => (
              <ListRow
                key={member.id}
                title={member.name || member.email}
                trailing={member.isAtLiveEvent && <Chip label="At the live event" tone="success" />}
                onPress={() => onPick(buildQrPayload(member.qrToken))}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </BottomSheet>
  );
}
