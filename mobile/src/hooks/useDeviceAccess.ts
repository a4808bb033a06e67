import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { openAppSettings, PermissionDenied } from '../platform/permissions';
import { useFeedback } from './useFeedback';

/** Runs an action that needs the microphone, camera or photos, and explains a denied permission. */
export function useDeviceAccess(): (action: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const { attempt, confirm } = useFeedback();

  return useCallback(
    (action) => {
      async function run(): Promise<void> {
        try {
          await action();
        } catch (error) {
          if (!(error instanceof PermissionDenied)) throw error;
          const wording = `permissions.${error.permission}` as const;
          const remedy = t(openAppSettings ? 'permissions.inSettings' : `${wording}InBrowser`);
          const wantsToAllow = await confirm({
            title: t(`${wording}Title`),
            message: `${t(`${wording}Why`)} ${remedy}`,
            confirmLabel: t(openAppSettings ? 'permissions.openSettings' : 'permissions.tryAgain'),
          });
          if (wantsToAllow) await (openAppSettings ?? run)();
        }
      }
      attempt(run);
    },
    [attempt, confirm, t],
  );
}
