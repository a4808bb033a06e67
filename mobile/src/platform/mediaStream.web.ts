import { Refusal } from '../db/refusal';
import { PermissionDenied } from './permissions';

/** Opens the browser's microphone or camera, and names the cause if it cannot. */
export async function openMediaStream(
  device: 'microphone' | 'camera',
  constraints: MediaStreamConstraints,
): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia(constraints);
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'NotAllowedError') throw new PermissionDenied(device);
    throw new Refusal(name === 'NotFoundError' ? `${device}Missing` : `${device}Busy`);
  }
}

export function closeMediaStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
