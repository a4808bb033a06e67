import { Refusal } from '../db/refusal';
import { closeMediaStream, openMediaStream } from './mediaStream.web';
import type { Capture, CaptureListener, Recorder } from './recorder.types';

/** The most that closing the tab can lose. */
const PART_MS = 1000;
/** Each minute's parts are stored again as one, or Stop would have thousands of files to open. */
const PARTS_PER_FILE = 60;

/** Every platform plays AAC. 96 kbit/s is the least that the encoder in Windows takes. */
const AAC = { mimeType: 'audio/mp4;codecs=mp4a.40.2', audioBitsPerSecond: 96_000 };
const OPUS = { mimeType: 'audio/webm;codecs=opus', audioBitsPerSecond: 48_000 };

/** The filters meant for calls would take a distant lecturer for noise. */
const MICROPHONE = { channelCount: 1, echoCancellation: false, noiseSuppression: false };

function openMeter(stream: MediaStream): { loudnessDb(): number; close(): Promise<void> } {
  const context = new AudioContext();
  // A window longer than the time between two readings, so that no short sound falls between them.
  const analyser = new AnalyserNode(context, { fftSize: 8192 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  return {
    loudnessDb() {
      analyser.getFloatTimeDomainData(samples);
      return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
    },
    close: () => context.close(),
  };
}

/** Gives the call that lets the screen sleep again. The browser drops the lock whenever the tab is hidden. */
function keepScreenAwake(): () => void {
  let lock: Promise<WakeLockSentinel | undefined> | undefined;
  const request = (): void => {
    if (!document.hidden) lock = navigator.wakeLock?.request('screen').catch(() => undefined);
  };
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void lock?.then((held) => held?.release());
  };
}

function record(stream: MediaStream, listener: CaptureListener): Capture {
  const native = new MediaRecorder(stream, MediaRecorder.isTypeSupported(AAC.mimeType) ? AAC : OPUS);
  const microphone = stream.getAudioTracks()[0]!;
  const stopped = new Promise((resolve) => native.addEventListener('stop', resolve));
  const minute: Blob[] = [];
  // After one failed write the rest are skipped, because a stream with a hole in it cannot be read.
  let written = Promise.resolve();
  native.ondataavailable = ({ data }) => {
    if (data.size === 0) return;
    minute.push(data);
    const parts = minute.length === PARTS_PER_FILE ? minute.splice(0) : [data];
    written = written.then(() => listener.onPart(new Blob(parts), parts.length - 1));
    written.catch((error) => listener.onFailed(error));
  };
  native.onstop = () => listener.onFailed(new Refusal('microphoneLost'));
  microphone.onmute = () => listener.onInterrupted();
  native.start(PART_MS);

  const meter = openMeter(stream);
  let allowSleep = keepScreenAwake();
  let earlierMs = 0;
  let runningSince: number | null = performance.now();
  const elapsedMs = (): number =>
    Math.round(earlierMs + (runningSince === null ? 0 : performance.now() - runningSince));

  function stopClock(): void {
    earlierMs = elapsedMs();
    runningSince = null;
    allowSleep();
  }

  return {
    elapsedMs,
    loudnessDb: () => (runningSince === null ? -Infinity : meter.loudnessDb()),
    async pause() {
      stopClock();
      native.requestData();
      native.pause();
      await written;
    },
    resume() {
      if (microphone.muted) return Promise.reject(new Refusal('microphoneBusy'));
      native.resume();
      runningSince = performance.now();
      allowSleep = keepScreenAwake();
      return Promise.resolve();
    },
    async stop() {
      stopClock();
      native.onstop = null;
      native.stop();
      await stopped;
      closeMediaStream(stream);
      await meter.close();
      await written;
    },
  };
}

async function startCapture(listener: CaptureListener): Promise<Capture> {
  const stream = await openMediaStream('microphone', { audio: MICROPHONE });
  try {
    return record(stream, listener);
  } catch (error) {
    closeMediaStream(stream);
    throw error;
  }
}

export const recorder: Recorder = {
  startCapture,
  joinParts: async (parts) => (await import('../audio/streamToMp4')).streamToMp4(new Blob(parts)),
  findOpenPart: () => null,
};
