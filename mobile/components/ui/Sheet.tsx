import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useScreenInsets } from '../../hooks/useLayout';
import { colors, motion, opacities, radii, sizes, spacing } from '../../theme';
import { DiscButton } from './DiscButton';
import { useOpenSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { TouchTargetContext } from './TouchTargetContext';

const ANIMATION_CONFIG = { duration: motion.normalMs };

/** True within a sheet until it has slid into view. */
export const SheetOpeningContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** Called for a swipe down, a backdrop tap, the close button and Android's back button. */
  onClose: () => void;
  title: string;
  /** False leaves vertical drags to the content, as a picker wheel needs. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. The content is mounted only while it shows. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={opacities.backdrop}
    />
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  isContentDraggable = true,
  children,
}: SheetProps): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useScreenInsets();
  const [isOpening, setIsOpening] = useState(true);
  const closeButtonOverhang = (useContext(TouchTargetContext) - sizes.iconDisc) / 2;

  useEffect(() => {
    // KeyboardAvoidingView does not avoid a keyboard that was already open when it mounted.
    Keyboard.dismiss();
    if (isOpen) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isOpen]);

  useHardwareBack(onClose, isOpen);
  useOpenSheetRegistration(isOpen);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      aria-hidden={!isOpen}
      style={[styles.fill, !isOpen && styles.closing]}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.fill}
      >
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          enablePanDownToClose
          // Over-drag pads the sheet below the screen, and focusing a field can scroll that into view.
          overDragResistanceFactor={0}
          enableContentPanningGesture={isContentDraggable}
          topInset={insets.top}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onChange={() => setIsOpening(false)}
          onClose={isOpen ? onClose : undefined}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sm }]}>
              <View style={[styles.header, { marginRight: -closeButtonOverhang }]}>
                <Text variant="subheading" role="heading" style={styles.fill}>
                  {title}
                </Text>
                <DiscButton icon="close" label="Close" onPress={onClose} />
              </View>
              <SheetOpeningContext value={isOpening}>{children}</SheetOpeningContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  background: {
    backgroundColor: colors.sheet,
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 36, backgroundColor: colors.inactive },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
