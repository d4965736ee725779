import type {Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {AppDriver} from '../../dev/automation/createAppDriver';

export interface SceneContext {
  page: Page;
  app: AppDriver;
  /** Translates into the language being captured, for use in locators. */
  t: TFunction;
}

/** Drives a freshly installed app into the state to capture. */
export type Scene = (context: SceneContext) => Promise<unknown>;

/** The type of `scenes`, the export of each file in `scenes/`. Keys name the images. */
export type Scenes = Record<string, Scene>;
