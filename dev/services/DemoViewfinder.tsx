import { useState, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import type { ViewfinderProps } from '../../src/services/qrScanner';
import { DemoCodeSheet } from './DemoCodeSheet';

/** Adds a picker of demo members to `Viewfinder`, so that a scan needs no second phone. */
export function createDemoViewfinder(Viewfinder: ComponentType<ViewfinderProps>, apiUrl: string) {
  return function DemoViewfinder(props: ViewfinderProps) {
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    function handlePick(payload: string) {
      setIsSheetVisible(false);
      props.onScan(payload);
    }

    return (
      <>
        <Viewfinder {...props} />
        <View style={styles.footer}>
          <Button
            label="Scan a demo member"
            icon="flask-outline"
            variant="overlay"
            isCompact
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
        <DemoCodeSheet
          apiUrl={apiUrl}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
          onPick={handlePick}
        />
      </>
    );
  };
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', bottom: 12, alignSelf: 'center' },
});
