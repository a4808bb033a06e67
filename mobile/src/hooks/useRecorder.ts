import type { AudioMark } from '@class-notes/shared/records';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { useDeviceAccess } from './useDeviceAccess';
import { useRecorderController } from './useRecorderController';

export interface MeetingRecorder {
  /** True from the start until the recording is saved, pauses included. */
  isRecording: boolean;
  /** False while paused or saving. */
  isTakingAudio: boolean;
  start: () => void;
  stop: () => Promise<void>;
  /** Null unless audio is being taken. */
  currentMark: () => AudioMark | null;
}

/** Leaving the meeting stops its recording and saves it. */
export function useRecorder(meetingId: string): MeetingRecorder {
  const { t } = useTranslation();
  const controller = useRecorderController();
  const withAccess = useDeviceAccess();
  const phase = useAppSelector(({ recorder: { active } }) =>
    active?.meetingId === meetingId ? active.phase : null,
  );

  useEffect(() => () => void controller.stop(meetingId), [controller, meetingId]);

  const actions = useMemo(() => {
    const titleOf = (position: number): string => t('recorder.defaultTitle', { position });
    return {
      start: () => withAccess(() => controller.start(meetingId, titleOf)),
      stop: () => controller.stop(meetingId),
      currentMark: () => controller.currentMark(meetingId),
    };
  }, [controller, meetingId, t, withAccess]);

  return { ...actions, isRecording: phase !== null, isTakingAudio: phase === 'recording' };
}
