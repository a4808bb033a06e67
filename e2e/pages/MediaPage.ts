import { expect } from '@playwright/test';
import type { AppPage } from './AppPage';
import { MeetingPage, type PickedFile } from './MeetingPage';

const secondsOf = (time: string) => time.split(':').reduce((sum, part) => 60 * sum + Number(part), 0);

/** An EXIF segment with an orientation and a GPS directory that holds the area's name. */
function exifSegment(orientation: number, place: string) {
  const hex = (value: number, bytes: number) => value.toString(16).padStart(2 * bytes, '0');
  const tiff = [
    '4d4d002a00000008',
    `0002 0112000300000001${hex(orientation, 2)}0000 882500040000000100000026 00000000`,
    `0001 001c0007${hex(place.length, 4)}00000038 00000000`,
  ];
  const body = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tiff.join('').replaceAll(' ', ''), 'hex'),
    Buffer.from(place),
  ]);
  return Buffer.concat([Buffer.from(`ffe1${hex(body.length + 2, 2)}`, 'hex'), body]);
}

/** Photos, the recorder and the recordings sheet of an open meeting. */
export class MediaPage {
  readonly meeting;
  readonly photos;
  readonly clocks;
  readonly recordings;

  constructor(readonly app: AppPage) {
    this.meeting = new MeetingPage(app);
    this.photos = this.meeting.photos.locator('img');
    this.clocks = this.meeting.clocks;
    this.recordings = app.byId('recording');
  }

  /** A JPEG as a camera stores it: red on the left and blue on the right, before it is turned. */
  async makePhoto({ width = 640, height = 480, orientation = 1, place = 'Lecture hall 4' } = {}) {
    const base64 = await this.app.page.evaluate(
      (size) => {
        const canvas = Object.assign(document.createElement('canvas'), size);
        const context = canvas.getContext('2d')!;
        for (const [half, color] of ['red', 'blue'].entries()) {
          context.fillStyle = color;
          context.fillRect((half * size.width) / 2, 0, size.width / 2, size.height);
        }
        return canvas.toDataURL('image/jpeg').split(',')[1];
      },
      { width, height },
    );
    const jpeg = Buffer.from(base64, 'base64');
    const buffer = Buffer.concat([jpeg.subarray(0, 2), exifSegment(orientation, place), jpeg.subarray(2)]);
    return { name: 'whiteboard.jpg', mimeType: 'image/jpeg', buffer };
  }

  choosePhotos(...files: PickedFile[]) {
    return this.meeting.pick('pick-photos', files);
  }

  /** Waits until the note's one photo is drawn at this size. */
  async expectPhoto(width: number, height: number) {
    await expect(this.photos).toHaveJSProperty('naturalWidth', width);
    await expect(this.photos).toHaveJSProperty('naturalHeight', height);
  }

  async startRecording() {
    await this.app.page.context().grantPermissions(['microphone']);
    await this.app.byId('record').click();
    await expect(this.app.byId('recorder-phase')).toHaveText('Recording');
  }

  async recordedSeconds() {
    return secondsOf(await this.app.byId('recorder-time').innerText());
  }

  async recordUntil(seconds: number) {
    const options = { intervals: [100], timeout: 1000 * seconds + 20_000 };
    await expect.poll(() => this.recordedSeconds(), options).toBeGreaterThanOrEqual(seconds);
  }

  async stopRecording() {
    await this.app.byId('recorder-stop').click();
    await expect(this.app.byId('recorder-bar')).toBeHidden();
  }

  typeParagraph(text: string) {
    return this.meeting.type(`${text}\n`);
  }

  openRecordings() {
    return this.app.byId('open-recordings').click();
  }

  closeSheet() {
    return this.app.byId('close-sheet').click();
  }

  /** The duration that the sheet's one recording shows. */
  async listedSeconds() {
    return secondsOf((await this.app.byId('recording-details').innerText()).match(/(\S+) long/)[1]);
  }

  /** Taps a clock, and gives the second from which the browser really plays. */
  async playFromClock(index: number) {
    const { page } = this.app;
    const started = await page.evaluateHandle(() => {
      const { play } = HTMLMediaElement.prototype;
      const seconds = new Promise<number>((resolve) => {
        HTMLMediaElement.prototype.play = function () {
          HTMLMediaElement.prototype.play = play;
          const from = this.currentTime;
          this.addEventListener('playing', () => resolve(from));
          return play.call(this);
        };
      });
      return { seconds };
    });
    await this.clocks.nth(index).click();
    const seconds = await started.evaluate((handle) => handle.seconds);
    await this.closeSheet();
    return seconds;
  }
}
