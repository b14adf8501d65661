import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

const useSheetStore = create(() => ({ openCount: 0 }));

function addToOpenCount(change: number): void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + change }));
}

export function useOpenSheetRegistration(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    addToOpenCount(1);
    return () => addToOpenCount(-1);
  }, [isOpen]);
}

/** Renders sheets above `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useSheetStore(({ openCount }) => openCount > 0);
  return (
    <Portal.Host>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
