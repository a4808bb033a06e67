import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
} from 'expo-audio';
import { File, FileMode, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { adtsToMp4 } from '../audio/adtsToMp4';
import type { FileSource } from '../db/fileStore';
import type { JoinedAudio } from '../db/recordingDrafts';
import { isDiskFull, Refusal } from '../db/refusal';
import { setRecordingMode } from './audioSession';
import { PermissionDenied } from './permissions';
import type { Capture, CaptureListener, Recorder } from './recorder.types';
import { temporaryFile } from './temporaryFiles';

const KEEP_AWAKE_TAG = 'recording';
const WATCH_INTERVAL_MS = 100;
const READ_BLOCK_BYTES = 1024 * 1024;

/**
 * Bare AAC frames (ADTS), because an unfinished MP4 holds nothing that can be played. The native
 * constructor takes one platform's options, flat; iOS chooses the container by the extension.
 */
const PART_OPTIONS = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
} as const;

/** The recorder's folder and the file's name. iOS moves the documents folder above them on an update. */
const pathInDocuments = (uri: string): string => uri.split('/').slice(-2).join('/');

interface Part {
  durationMs(): number;
  loudnessDb(): number;
  close(): Promise<void>;
}

/** Records to one file. The library reports no calls, so the recorder is watched for having halted. */
async function recordPart(native: AudioRecorder, listener: CaptureListener): Promise<Part> {
  let durationMs = 0;
  let loudnessDb = -Infinity;

  function measure(): boolean {
    // After a call the native timer is reset or runs on, so it counts only while audio is being taken.
    if (!native.isRecording) return false;
    const status = native.getStatus();
    durationMs = Math.max(durationMs, status.durationMillis);
    loudnessDb = status.metering ?? -Infinity;
    return true;
  }

  await native.prepareToRecordAsync();
  const uri = native.uri!;
  await listener.onPartOpened(pathInDocuments(uri));
  native.record();
  if (!native.isRecording) throw new Refusal('microphoneBusy');

  const watch = setInterval(() => measure() || listener.onInterrupted(), WATCH_INTERVAL_MS);
  const subscriptions = [
    native.addListener('recordingStatusUpdate', ({ isFinished }) => isFinished && listener.onInterrupted()),
    AppState.addEventListener('change', (state) => state === 'background' && listener.onInterrupted()),
  ];
  return {
    durationMs: () => durationMs,
    loudnessDb: () => loudnessDb,
    async close() {
      clearInterval(watch);
      for (const subscription of subscriptions) subscription.remove();
      measure();
      try {
        await native.stop();
      } finally {
        native.release();
      }
      await listener.onPart(uri);
    },
  };
}

async function openPart(listener: CaptureListener): Promise<Part> {
  let native: AudioRecorder | undefined;
  try {
    native = new AudioModule.AudioRecorder(PART_OPTIONS);
    return await recordPart(native, listener);
  } catch (error) {
    native?.release();
    throw isDiskFull(error) ? error : new Refusal('microphoneBusy');
  }
}

/** A pause closes the file: the library resumes a paused recorder by itself when the app comes back. */
async function startCapture(listener: CaptureListener): Promise<Capture> {
  if (!(await requestRecordingPermissionsAsync()).granted) throw new PermissionDenied('microphone');
  let part: Part | null = null;
  let closedMs = 0;

  const capture: Capture = {
    elapsedMs: () => Math.round(closedMs + (part?.durationMs() ?? 0)),
    loudnessDb: () => part?.loudnessDb() ?? -Infinity,
    async resume() {
      await setRecordingMode(true);
      part = await openPart(listener);
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
    },
    async pause() {
      if (!part) return;
      try {
        await part.close();
      } finally {
        closedMs += part.durationMs();
        part = null;
        await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
      }
    },
    stop: () => capture.pause().finally(() => setRecordingMode(false)),
  };
  try {
    await capture.resume();
  } catch (error) {
    await capture.stop();
    throw error;
  }
  return capture;
}

function* blocksOf(part: FileSource): Generator<Uint8Array> {
  const handle = new File(part as string).open(FileMode.ReadOnly);
  try {
    for (;;) {
      const block = handle.readBytes(READ_BLOCK_BYTES);
      if (block.length === 0) return;
      yield block;
    }
  } finally {
    handle.close();
  }
}

async function joinParts(parts: FileSource[]): Promise<JoinedAudio | null> {
  const joined = temporaryFile('recording.m4a');
  joined.create();
  const handle = joined.open(FileMode.ReadWrite);
  let durationMs = 0;
  try {
    durationMs = await adtsToMp4(parts.map(blocksOf), (bytes, position) => {
      handle.offset = position;
      handle.writeBytes(bytes);
    });
    return durationMs > 0 ? { source: joined.uri, durationMs } : null;
  } finally {
    handle.close();
    if (durationMs === 0) joined.delete();
  }
}

function findOpenPart(path: string): FileSource | null {
  const file = new File(Paths.document, path);
  return file.exists ? file.uri : null;
}

export const recorder: Recorder = { startCapture, joinParts, findOpenPart };
