import {exists, unlink} from '@dr.pogodin/react-native-fs';

/** Unlike `unlink`, resolves when `path` is absent. */
export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
