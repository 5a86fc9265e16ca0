import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while any `tag` is active. The returned function deactivates this one. */
export function keepScreenAwake(tag: string): () => void {
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}
