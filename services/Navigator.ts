import type {ComponentType} from 'react';

/** Colors that the native container needs before and around the screen's own drawing. */
export interface ScreenAppearance {
  backgroundColor: string;
  isDark: boolean;
}

export interface ScreenRequest {
  name: string;
  /** Passed to the registered component by reference, so it may hold functions. */
  props: object;
  appearance: ScreenAppearance;
}

/**
 * A side menu around one stack, with modals above it. Each modal is a stack too.
 * A command resolves when its transition has ended.
 */
export interface Navigator {
  registerScreen<Props extends {componentId: string}>(
    name: string,
    Component: ComponentType<Props>,
  ): void;
  /** On Android `listener` runs again when the system recreates the activity. */
  subscribeToLaunch(listener: () => void): void;
  showSingleRoot(screen: ScreenRequest): Promise<void>;
  showMenuRoot(screen: ScreenRequest, menu: ScreenRequest): Promise<void>;
  /** Replaces everything in the stack beside the menu. */
  showSection(screen: ScreenRequest): Promise<void>;
  setMenuVisible(isVisible: boolean): void;
  pushScreen(componentId: string, screen: ScreenRequest): Promise<void>;
  popScreen(componentId: string): Promise<void>;
  showModal(screen: ScreenRequest): Promise<void>;
  replaceModal(componentId: string, screen: ScreenRequest): Promise<void>;
  dismissModal(componentId: string): Promise<void>;
  setAppearance(componentId: string, appearance: ScreenAppearance): void;
  subscribeToVisibility(
    componentId: string,
    listener: (isVisible: boolean) => void,
  ): () => void;
  /** The newest listener replaces the default action of Android's back button. */
  subscribeToBackButton(listener: () => void): () => void;
}
