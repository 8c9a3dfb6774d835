import { Children, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { GroupedRow } from './GroupedRow';

export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} index={index} count={rows.length}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}
