import type { AudioMark } from '@class-notes/shared/records';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { useDeviceAccess } from './useDeviceAccess';
import { useRecorderController } from './useRecorderController';

export interface MeetingRecorder {
  /** True from the start until the recording is saved, pauses included. */
  isRecording: boolean;
  start: () => void;
  /** Null unless audio is being taken. */
  currentMark: () => AudioMark | null;
}

/** Leaving the meeting stops its recording and saves it. */
export function useRecorder(meetingId: string): MeetingRecorder {
  const { t } = useTranslation();
  const controller = useRecorderController();
  const withAccess = useDeviceAccess();
  const isRecording = useAppSelector((state) => state.recorder.active?.meetingId === meetingId);

  useEffect(() => () => void controller.stop(meetingId), [controller, meetingId]);

  const currentMark = useCallback(() => controller.currentMark(meetingId), [controller, meetingId]);
  const titleOf = (position: number): string => t('recorder.defaultTitle', { position });
  return { isRecording, currentMark, start: () => withAccess(() => controller.start(meetingId, titleOf)) };
}
