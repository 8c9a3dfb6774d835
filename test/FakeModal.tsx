import { useEffect, useEffectEvent } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

export default function FakeModal({ visible, onDismiss, onRequestClose, children }: ModalProps) {
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible && Platform.OS === 'ios') return () => notifyDismissal();
  }, [visible]);

  return visible ? <View {...{ onRequestClose }}>{children}</View> : null;
}
