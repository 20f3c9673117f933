import type {ComponentProps, ReactElement} from 'react';
import {BackHandler, Platform} from 'react-native';
import {
  Navigation,
  OptionsModalPresentationStyle,
  type Layout,
  type Options,
} from 'react-native-navigation';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Navigator, ScreenAppearance, ScreenRequest} from '../Navigator';

const MAIN_STACK_ID = 'MainStack';
const MENU_WIDTH_PT = 296;

const DEFAULT_OPTIONS: Options = {
  // Screens draw their own header, because a bottom sheet cannot cover the native one.
  topBar: {visible: false},
  statusBar: {drawBehind: true, backgroundColor: 'transparent'},
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  animations: {
    setRoot: {waitForRender: true},
    setStackRoot: {enabled: false, waitForRender: true},
  },
};

/** Android reads `animate`, although the library's types omit it. */
const MENU_CLOSED_WITHOUT_ANIMATION = {visible: false, animate: false};

let menuRootCount = 0;

/** Differs per root, because the library deletes the props of an ID when the previous component with that ID unmounts. */
function getMenuId(): string {
  return `Menu${menuRootCount}`;
}

function getAppearanceOptions({
  backgroundColor,
  isDark,
}: ScreenAppearance): Options {
  return {
    layout: {backgroundColor, componentBackgroundColor: backgroundColor},
    statusBar: {style: isDark ? 'light' : 'dark'},
    // The bar is transparent, but Android picks light or dark buttons from the RGB channels.
    navigationBar: {
      drawBehind: true,
      backgroundColor: isDark ? '#00000000' : '#FFFFFF00',
    },
  };
}

function createLayout(
  {name, props, appearance}: ScreenRequest,
  {id, options}: {id?: string; options?: Options} = {},
): Layout<object> {
  return {
    component: {
      id,
      name,
      passProps: props,
      options: {...getAppearanceOptions(appearance), ...options},
    },
  };
}

async function setRootLayout(root: Layout): Promise<void> {
  Navigation.setDefaultOptions(DEFAULT_OPTIONS);
  await Navigation.setRoot({root});
}

export const screenNavigator: Navigator = {
  registerScreen(name, Component) {
    // Each screen is its own React root, so each measures its own safe area.
    function NativeScreen(
      props: ComponentProps<typeof Component>,
    ): ReactElement {
      return (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Component {...props} />
        </SafeAreaProvider>
      );
    }
    Navigation.registerComponent(name, () => NativeScreen);
  },

  subscribeToLaunch(listener) {
    Navigation.events().registerAppLaunchedListener(listener);
  },

  showSingleRoot: screen =>
    setRootLayout({stack: {children: [createLayout(screen)]}}),

  showMenuRoot(screen, menu) {
    menuRootCount++;
    return setRootLayout({
      sideMenu: {
        center: {stack: {id: MAIN_STACK_ID, children: [createLayout(screen)]}},
        left: createLayout(menu, {id: getMenuId()}),
        options: {
          sideMenu: {
            left: {width: MENU_WIDTH_PT, openMode: 'aboveContent'},
            openGestureMode: 'bezel',
          },
        },
      },
    });
  },

  async showSection(screen) {
    await Navigation.setStackRoot(MAIN_STACK_ID, [createLayout(screen)]);
  },

  setMenuVisible(visible) {
    Navigation.mergeOptions(MAIN_STACK_ID, {sideMenu: {left: {visible}}});
  },

  async pushScreen(componentId, screen) {
    await Navigation.push(
      // The menu is in no stack, and a push onto it would never settle.
      componentId === getMenuId() ? MAIN_STACK_ID : componentId,
      // The menu's edge swipe would compete with the back swipe.
      createLayout(screen, {options: {sideMenu: {left: {enabled: false}}}}),
    );
  },

  async popScreen(componentId) {
    await Navigation.pop(componentId);
  },

  async showModal(screen) {
    if (Platform.OS === 'android') {
      // A modal suspends the menu's closing animation. When it is dismissed, the
      // menu would still count as open, and receive the stack's componentDidAppear.
      Navigation.mergeOptions(MAIN_STACK_ID, {
        sideMenu: {left: MENU_CLOSED_WITHOUT_ANIMATION},
      });
    }
    await Navigation.showModal({stack: {children: [createLayout(screen)]}});
  },

  async replaceModal(componentId, screen) {
    await Navigation.setStackRoot(componentId, [createLayout(screen)]);
  },

  async dismissModal(componentId) {
    await Navigation.dismissModal(componentId);
  },

  setAppearance(componentId, appearance) {
    Navigation.mergeOptions(componentId, getAppearanceOptions(appearance));
  },

  subscribeToVisibility(componentId, listener) {
    const subscription = Navigation.events().registerComponentListener(
      {
        componentDidAppear: () => listener(true),
        componentDidDisappear: () => listener(false),
      },
      componentId,
    );
    return () => subscription.remove();
  },

  subscribeToBackButton(listener) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        listener();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
