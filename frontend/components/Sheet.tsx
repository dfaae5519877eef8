import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { isSecondTap } from './secondTap';
import { SheetDepth, useCountedAsOpen } from './sheets';
import { SlideUp } from './SlideUp';
import { SwitcherCover } from './SwitcherCover';
import { Text } from './Text';
import { useInFront } from './useInFront';
import { usePresented } from './usePresented';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
}

/**
 * Slides up over the screen, and hides while that screen is locked or covered. Its children
 * unmount meanwhile, so what the user typed belongs in the component that renders the Sheet.
 */
export function Sheet({ visible, title, onClose, children, footer }: Props): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inFront = useInFront();
  const depth = use(SheetDepth) + 1;
  useCountedAsOpen(inFront && visible);
  if (!usePresented(inFront && visible)) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-scrim" style={{ paddingTop: insets.top }}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={(event) => isSecondTap(event) || onClose()}
            className="min-h-8 grow"
          />
          <SlideUp>
            <View
              className="shrink rounded-t-sheet bg-page"
              style={{ paddingBottom: insets.bottom }}
            >
              <View className="flex-row items-center gap-2 pl-gutter pr-3 pt-3">
                <Text role="heading" variant="heading" color="accent" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
                <View className="gap-4 px-gutter pb-gutter pt-2">
                  <SheetDepth value={depth}>{children}</SheetDepth>
                </View>
              </ScrollView>
              {footer ? (
                <View className="gap-3 border-t border-line px-gutter py-3">{footer}</View>
              ) : null}
            </View>
          </SlideUp>
        </View>
      </KeyboardAvoidingView>
      <SwitcherCover />
    </Modal>
  );
}
