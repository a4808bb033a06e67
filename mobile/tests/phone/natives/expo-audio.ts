// Follows the library's Swift and Kotlin where they surprise: each such case has a comment.
import { randomUUID } from 'node:crypto';
import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { silentAdts } from '../../support/adts';
import { disk } from '../fileSystem/disk';

export const AudioQuality = { HIGH: 0x60 };
export const IOSOutputFormat = { MPEG4AAC: 'aac ' };

const isIos = Platform.OS === 'ios';
const recorders = new Set();
let allowsRecording = false;

class Emitter {
  listeners = new Set();

  addListener(_event, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(status) {
    for (const listener of [...this.listeners]) listener(status);
  }
}

class AudioRecorder extends Emitter {
  state = 'idle';
  durationMillis = 0;

  constructor(options) {
    super();
    const isAdts = isIos ? options.extension === '.aac' : options.outputFormat === 'aac_adts';
    if (!isAdts) throw new Error('This stand-in writes only ADTS');
    const root = options.directory === 'document' ? disk.documents() : disk.cache();
    this.path = join(root, isIos ? 'ExpoAudio' : 'Audio', `recording-${randomUUID()}${options.extension}`);
    this.uri = pathToFileURL(this.path).href;
    recorders.add(this);
  }

  get isRecording() {
    return this.state === 'recording';
  }

  async prepareToRecordAsync() {
    if (microphone.isInCall) throw new Error('Failed to configure audio session');
    mkdirSync(dirname(this.path), { recursive: true });
    writeFileSync(this.path, '');
    this.state = 'prepared';
  }

  record() {
    if (isIos && !allowsRecording) throw new Error('Recording not allowed on iOS');
    if (this.state === 'prepared' || this.state === 'paused') this.state = 'recording';
  }

  getStatus() {
    return { durationMillis: this.durationMillis, metering: this.isRecording ? -30 : undefined };
  }

  async stop() {
    this.state = 'stopped';
    this.durationMillis = 0;
  }

  release() {
    recorders.delete(this);
  }
}

const recordersIn = (state) => [...recorders].filter((recorder) => recorder.state === state);

/** What the world does to the microphone. Time passes for a recorder only in `hear`. */
export const microphone = {
  isAllowed: true,
  isInCall: false,
  isOn: () => recordersIn('recording').length > 0,
  hear(durationMs) {
    for (const recorder of recordersIn('recording')) {
      appendFileSync(recorder.path, silentAdts(durationMs));
      recorder.durationMillis += durationMs;
    }
  },
  /** A call on iOS, or the background: the recorder halts with no event, and its timer may be reset. */
  takeAway() {
    for (const recorder of recordersIn('recording'))
      Object.assign(recorder, { state: 'paused', durationMillis: 0 });
  },
  /** The app's process is killed: its recorders never finish their files, and never answer. */
  crash() {
    for (const recorder of recorders) recorder.stop = () => new Promise(() => undefined);
    recorders.clear();
  },
  /** The library then resumes every paused recorder, whoever paused it. */
  giveBack() {
    for (const recorder of recordersIn('paused')) recorder.record();
  },
};

export const AudioModule = { AudioRecorder };
export const requestRecordingPermissionsAsync = async () => ({ granted: microphone.isAllowed });

export async function setAudioModeAsync(mode) {
  allowsRecording = mode.allowsRecording ?? false;
  // On iOS, any mode without that flag stops a recording.
  if (isIos && !allowsRecording) for (const recorder of recordersIn('recording')) await recorder.stop();
}

/** `players` holds those that have not been released. */
export const speaker = { players: new Set(), canDecode: true };

class AudioPlayer extends Emitter {
  isLoaded = false;
  playing = false;
  currentTime = 0;

  constructor(uri, { keepAudioSessionActive }) {
    super();
    this.keepsSession = keepAudioSessionActive;
    const bytes = readFileSync(fileURLToPath(uri));
    // AVPlayer goes by the extension, and ExoPlayer by the content.
    const isPlayable = speaker.canDecode && bytes.includes('moov') && (!isIos || uri.endsWith('.m4a'));
    speaker.players.add(this);
    setTimeout(() => (isPlayable ? this.change({ isLoaded: true }) : this.emit({ error: 'Cannot Open' })));
  }

  change(fields) {
    const { isLoaded, playing, currentTime } = Object.assign(this, fields);
    this.emit({ isLoaded, playing, currentTime, didJustFinish: false, error: null });
  }

  play() {
    this.change({ playing: true });
  }

  pause() {
    this.change({ playing: false });
    // Ending the audio session on iOS halts a recorder too.
    if (isIos && !this.keepsSession) microphone.takeAway();
  }

  async seekTo(seconds) {
    this.change({ currentTime: seconds });
  }

  remove() {}

  release() {
    speaker.players.delete(this);
  }
}

export const createAudioPlayer = (uri, options) => new AudioPlayer(uri, options);
