import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const OverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the overlays of `children` above them, and hides `children` from TalkBack meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View
          collapsable={false}
          importantForAccessibility={overlayCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

export function useOverlayRegistration(): void {
  const setOverlayCount = use(OverlayCountContext);
  useEffect(() => {
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
