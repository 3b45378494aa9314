import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useLayout } from '../../hooks/useLayout';
import { useIsGuideActive, useLifecycleStore, useStores } from '../../hooks/useStores';
import type { Stores } from '../../store/createStores';
import type { Layout } from '../../theme/layout';
import { describeNotice, type ToastContent } from './describeNotice';
import { ToastCard } from './ToastCard';

const PAGE_BOTTOM_OFFSET = 80;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function getVisibilityTimeMs({ isError, detail, action }: ToastContent): number {
  if (isError || detail) return 9000;
  return action ? 5000 : 2500;
}

/**
 * Keeps the toast off the keys, the controls, Pip's words and the display's text. The card takes the
 * offset, because the library fixes its own when a toast is shown and the screen may change after that.
 */
function getToastPlacement(layout: Layout, isInstrumentFocused: boolean, isGuideActive: boolean): ViewStyle {
  const { facade, height, insets, isShort, contentWidth, sidePadding } = layout;
  const belowTopBar = facade.topBarY + facade.buttonSize + 6;
  if (!isInstrumentFocused)
    return { marginTop: height - insets.bottom - PAGE_BOTTOM_OFFSET, maxWidth: contentWidth };
  if (isGuideActive) return { marginTop: facade.topBarY - 3, maxWidth: contentWidth - (isShort ? 310 : 0) };
  return isShort
    ? {
        marginTop: belowTopBar,
        maxWidth: contentWidth / 2 - 18,
        alignSelf: 'flex-start',
        marginLeft: sidePadding,
      }
    : { marginTop: belowTopBar, maxWidth: contentWidth };
}

/** Shows each notice. An error stays for its whole time; other toasts go when the player moves on. */
function subscribeToNotices(stores: Stores): () => void {
  const { notices, guide, lifecycle, transport } = stores;
  let isErrorShown = false;
  const hideOutdatedToast = () => {
    if (!isErrorShown) Toast.hide();
  };

  const unsubscribers = [
    notices.subscribe((notice) => {
      // In the guide, Pip reports a save himself.
      if (notice.type === 'recordingSaved' && !notice.limit && guide.getState().status === 'active') return;
      const content = describeNotice(notice, stores);
      isErrorShown = content.isError ?? false;
      Toast.show({ type: 'notice', props: content, visibilityTime: getVisibilityTimeMs(content) });
    }),
    lifecycle.subscribe((state, previous) => {
      if (state.isInstrumentFocused !== previous.isInstrumentFocused) hideOutdatedToast();
    }),
    transport.subscribe((state, previous) => {
      if ((previous.recState === 'idle' && state.recState !== 'idle') || state.isLayerLimitShown)
        hideOutdatedToast();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function ToastHost() {
  const stores = useStores();
  const isInstrumentFocused = useLifecycleStore((state) => state.isInstrumentFocused);
  const placement = getToastPlacement(useLayout(), isInstrumentFocused, useIsGuideActive());
  useEffect(() => subscribeToNotices(stores), [stores]);

  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  const renderToast = ({ isVisible, props, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard content={props} placement={placement} onHide={hide} />;
  return (
    <Toast
      config={{ notice: renderToast }}
      type="notice"
      topOffset={0}
      swipeable={false}
      animationConfig={NO_ANIMATION}
    />
  );
}
