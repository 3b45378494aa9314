import { useEffect } from 'react';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useLayout } from '../../hooks/useLayout';
import { useGuideStore, useLifecycleStore, useStores } from '../../hooks/useStores';
import type { Layout } from '../../theme/layout';
import { describeNotice, type ToastContent } from './describeNotice';
import { ToastCard } from './ToastCard';

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

function getVisibilityTimeMs({ isError, detail, action }: ToastContent): number {
  if (isError || detail) return 9000;
  return action ? 5000 : 2500;
}

/** Keeps the toast off the keys, the controls and the display's text. */
function getToastPlacement({ facade, isShort, contentWidth, sidePadding }: Layout, isOrganScreen: boolean) {
  const belowTopBar = facade.topBarY + facade.buttonSize + 6;
  if (!isShort) return { topOffset: belowTopBar, maxWidth: contentWidth };
  return isOrganScreen
    ? {
        topOffset: belowTopBar,
        maxWidth: contentWidth / 2 - 18,
        alignSelf: 'flex-start' as const,
        marginLeft: sidePadding,
      }
    : { topOffset: facade.topBarY - 3, maxWidth: contentWidth - 340 };
}

export function ToastHost() {
  const stores = useStores();
  const layout = useLayout();
  const isInstrumentFocused = useLifecycleStore((state) => state.isInstrumentFocused);
  const isOrganScreen = useGuideStore((state) => state.status === 'closed') && isInstrumentFocused;

  useEffect(
    () =>
      stores.notices.subscribe((notice) => {
        // In the guide, Pip reports a save himself.
        if (notice.type === 'recordingSaved' && !notice.limit && stores.guide.getState().status === 'active')
          return;
        const content = describeNotice(notice, stores);
        Toast.show({ type: 'notice', props: content, visibilityTime: getVisibilityTimeMs(content) });
      }),
    [stores],
  );

  const { topOffset, ...placement } = getToastPlacement(layout, isOrganScreen);
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  const renderToast = ({ isVisible, props, hide }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard content={props} placement={placement} onHide={hide} />;
  return (
    <Toast
      config={{ notice: renderToast }}
      type="notice"
      topOffset={topOffset}
      swipeable={false}
      animationConfig={NO_ANIMATION}
    />
  );
}
