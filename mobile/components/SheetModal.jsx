import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from './ToastHost';

const SetNestedSheetContext = createContext(null);

function NestedSheet({ label, onRequestClose, children }) {
  const setNestedSheet = useContext(SetNestedSheetContext);

  useLayoutEffect(() => {
    setNestedSheet({ label, onRequestClose, children });
    return () => setNestedSheet(null);
  }, [children, label, onRequestClose, setNestedSheet]);

  return null;
}

function OuterSheet(sheet) {
  const [nestedSheet, setNestedSheet] = useState(null);
  const { label, onRequestClose } = nestedSheet ?? sheet;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <GestureHandlerRootView>
        <View aria-hidden={nestedSheet !== null} style={StyleSheet.absoluteFill}>
          <SetNestedSheetContext value={setNestedSheet}>{sheet.children}</SetNestedSheetContext>
        </View>
        {nestedSheet && <View style={StyleSheet.absoluteFill}>{nestedSheet.children}</View>}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * Draws its children above the whole app. Inside another SheetModal it shares that one's Modal, because
 * iOS can leave the outer of two Modals on screen when both close in the same render.
 */
export function SheetModal(sheetProps) {
  const isNested = useContext(SetNestedSheetContext) !== null;
  return isNested ? <NestedSheet {...sheetProps} /> : <OuterSheet {...sheetProps} />;
}
