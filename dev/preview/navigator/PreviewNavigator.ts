import type {ComponentType} from 'react';
import type {
  Navigator,
  ScreenAppearance,
  ScreenRequest,
} from '../../../services/Navigator';
import {ObservableValue} from '../../ObservableValue';

export interface MountedScreen extends ScreenRequest {
  componentId: string;
  transition: 'none' | 'push' | 'modal';
}

export interface NavigatorState {
  /** From back to front, modals included. */
  screens: MountedScreen[];
  menu: MountedScreen | null;
  isMenuVisible: boolean;
}

type ScreenComponent = ComponentType<{componentId: string}>;

export function getVisibleScreen({
  screens,
  menu,
  isMenuVisible,
}: NavigatorState): MountedScreen | null {
  return isMenuVisible ? menu : (screens.at(-1) ?? null);
}

export class PreviewNavigator implements Navigator {
  readonly components = new Map<string, ScreenComponent>();
  readonly state = new ObservableValue<NavigatorState>({
    screens: [],
    menu: null,
    isMenuVisible: false,
  });

  private backButtonListeners: (() => void)[] = [];

  registerScreen<Props>(name: string, Component: ComponentType<Props>): void {
    this.components.set(name, Component as ScreenComponent);
  }

  subscribeToLaunch(listener: () => void): void {
    listener();
  }

  async showSingleRoot(screen: ScreenRequest): Promise<void> {
    this.updateState({screens: [mountScreen(screen, 'none')], menu: null});
  }

  async showMenuRoot(
    screen: ScreenRequest,
    menu: ScreenRequest,
  ): Promise<void> {
    this.updateState({
      screens: [mountScreen(screen, 'none')],
      menu: mountScreen(menu, 'none'),
    });
  }

  async showSection(screen: ScreenRequest): Promise<void> {
    this.updateScreens(() => [mountScreen(screen, 'none')]);
  }

  setMenuVisible(isMenuVisible: boolean): void {
    this.updateState({isMenuVisible});
  }

  async pushScreen(_componentId: string, screen: ScreenRequest): Promise<void> {
    this.updateScreens(screens => [...screens, mountScreen(screen, 'push')]);
  }

  async popScreen(componentId: string): Promise<void> {
    this.updateScreens(screens =>
      screens.filter(screen => screen.componentId !== componentId),
    );
  }

  async showModal(screen: ScreenRequest): Promise<void> {
    this.updateScreens(screens => [...screens, mountScreen(screen, 'modal')]);
  }

  async replaceModal(
    componentId: string,
    nextScreen: ScreenRequest,
  ): Promise<void> {
    this.updateScreen(componentId, () => mountScreen(nextScreen, 'none'));
  }

  dismissModal(componentId: string): Promise<void> {
    return this.popScreen(componentId);
  }

  setAppearance(componentId: string, appearance: ScreenAppearance): void {
    this.updateScreen(componentId, screen => ({...screen, appearance}));
  }

  subscribeToVisibility(
    componentId: string,
    listener: (isVisible: boolean) => void,
  ): () => void {
    return this.state.subscribeToChanges(state =>
      listener(getVisibleScreen(state)?.componentId === componentId),
    );
  }

  subscribeToBackButton(listener: () => void): () => void {
    this.backButtonListeners.push(listener);
    return () => {
      this.backButtonListeners = this.backButtonListeners.filter(
        other => other !== listener,
      );
    };
  }

  pressBackButton(): void {
    const {screens, isMenuVisible} = this.state.getValue();
    const listener = this.backButtonListeners.at(-1);
    if (listener) {
      listener();
    } else if (isMenuVisible) {
      this.setMenuVisible(false);
    } else if (screens.length > 1) {
      this.updateState({screens: screens.slice(0, -1)});
    }
  }

  private updateState(changes: Partial<NavigatorState>): void {
    this.state.setValue({...this.state.getValue(), ...changes});
  }

  private updateScreens(
    getScreens: (screens: MountedScreen[]) => MountedScreen[],
  ): void {
    this.updateState({screens: getScreens(this.state.getValue().screens)});
  }

  private updateScreen(
    componentId: string,
    getScreen: (screen: MountedScreen) => MountedScreen,
  ): void {
    this.updateScreens(screens =>
      screens.map(screen =>
        screen.componentId === componentId ? getScreen(screen) : screen,
      ),
    );
  }
}

function mountScreen(
  screen: ScreenRequest,
  transition: MountedScreen['transition'],
): MountedScreen {
  return {...screen, componentId: crypto.randomUUID(), transition};
}
