import type {SceneContext} from './Scene';

/** Presses the first button whose accessible name is exactly `name`. */
export function pressButton({page}: SceneContext, name: string): Promise<void> {
  return page.getByRole('button', {name, exact: true}).first().click();
}
