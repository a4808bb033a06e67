import { format } from 'date-fns/format';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useFeedback } from '../hooks/useFeedback';
import type { PhotoImport } from '../hooks/usePhotoImport';
import { RADIUS } from '../theme/tokens';

type CameraSheetProps = PhotoImport['camera'];

const PREVIEW_STYLE = { width: '100%', aspectRatio: '4 / 3', borderRadius: RADIUS.card, background: 'black' };

export function CameraSheet({ webcam, onPhoto, onClose }: CameraSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('photos.camera')} visible={webcam !== null} onClose={onClose}>
      {webcam && <Viewfinder stream={webcam.stream} onPhoto={onPhoto} />}
    </Sheet>
  );
}

function Viewfinder({
  stream,
  onPhoto,
}: { stream: MediaStream } & Pick<CameraSheetProps, 'onPhoto'>): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const preview = useRef<HTMLVideoElement>(null);
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    preview.current!.srcObject = stream;
  }, [stream]);

  async function take(): Promise<void> {
    const video = preview.current!;
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')!.drawImage(video, 0, 0);
    setReady(false);
    const name = t('photos.webcamFileName', { takenAt: format(new Date(), 'yyyy-MM-dd HH.mm.ss') });
    onPhoto({ name, source: await canvas.convertToBlob({ type: 'image/jpeg', quality: 1 }) });
  }

  return (
    <>
      <video
        ref={preview}
        autoPlay
        muted
        playsInline
        aria-label={t('photos.preview')}
        style={PREVIEW_STYLE}
        onPlaying={() => setReady(true)}
      />
      <Button
        testID="camera-shutter"
        icon={Camera}
        label={t('photos.take')}
        busy={!isReady}
        onPress={() => attempt(take)}
      />
    </>
  );
}
