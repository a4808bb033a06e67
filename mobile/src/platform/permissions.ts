import { Linking, Platform } from 'react-native';

export class PermissionDenied extends Error {
  constructor(readonly permission: 'microphone' | 'camera' | 'photos') {
    super(`No permission to use the ${permission}`);
  }
}

/** Null in browsers, where a page cannot open its own site settings. */
export const openAppSettings = Platform.OS === 'web' ? null : (): Promise<void> => Linking.openSettings();
