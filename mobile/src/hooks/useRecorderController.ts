import { RECORDING_MAX_MS } from '@class-notes/shared/limits';
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { useDispatch } from 'react-redux';
import {
  createRecorderController,
  type RecorderController,
  type RecorderListener,
  type RecorderNotice,
} from '../audio/recorderController';
import type { Library } from '../db/library';
import { describeError } from '../i18n/describeError';
import { i18n } from '../i18n/index';
import { recorder } from '../platform/recorder';
import { recorderChanged } from '../store/recorderSlice';
import { useFeedback, type Toast } from './useFeedback';
import { useLibrary } from './useLibrary';

/** A controller outlives its screen, because a recording is saved after the screen has closed. */
const controllers = new WeakMap<Library, RecorderController>();

function controllerOf(library: Library, listener: RecorderListener): RecorderController {
  const controller = controllers.get(library) ?? createRecorderController(library, recorder, listener);
  controllers.set(library, controller);
  return controller;
}

function toastOf(notice: RecorderNotice): Toast {
  switch (notice.kind) {
    case 'failed':
      return { message: describeError(notice.error), isError: true };
    case 'notSaved':
      return { message: i18n.t('recorder.notSaved', { cause: describeError(notice.error) }), isError: true };
    case 'reachedLimit': {
      const hours = millisecondsToHours(RECORDING_MAX_MS);
      return { message: i18n.t('recorder.reachedLimit', { title: notice.title, hours }), isError: true };
    }
    case 'empty':
      return { message: i18n.t('recorder.empty') };
    default:
      return { message: i18n.t(`recorder.${notice.kind}`, { title: notice.title }) };
  }
}

export function useRecorderController(): RecorderController {
  const dispatch = useDispatch();
  const { toast } = useFeedback();
  return controllerOf(useLibrary(), {
    onChange: (active) => dispatch(recorderChanged(active)),
    onNotice: (notice) => toast(toastOf(notice)),
  });
}
