import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Touchable, type TouchableProps } from '../components/Touchable';
import type { MeetingRecorder } from '../hooks/useRecorder';
import { CameraSheet } from '../photos/CameraSheet';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { usePalette } from '../theme/usePalette';
import type { NoteController } from './noteController';
import { useAttaching } from './useAttaching';

interface AttachBarProps {
  note: NoteController;
  meetingId: string;
  recorder: MeetingRecorder;
  /** It stays mounted while hidden, for imports that are under way. */
  isHidden: boolean;
}

export function AttachBar({ note, meetingId, recorder, isHidden }: AttachBarProps): ReactElement {
  const { t } = useTranslation();
  const { pickPdfs, takePhoto, pickPhotos, camera } = useAttaching(note, meetingId);
  return (
    <View style={[styles.bar, isHidden && styles.hidden]}>
      <AttachButton testID="take-photo" icon={Camera} label={t('attach.camera')} onPress={takePhoto} />
      <AttachButton testID="pick-photos" icon={Images} label={t('attach.photos')} onPress={pickPhotos} />
      <AttachButton testID="import-pdf" icon={FilePlus} label={t('attach.pdf')} onPress={pickPdfs} />
      <AttachButton
        testID="record"
        icon={Mic}
        label={t('attach.record')}
        disabled={recorder.isRecording}
        onPress={recorder.start}
      />
      <CameraSheet {...camera} />
    </View>
  );
}

function AttachButton({
  icon: Icon,
  label,
  ...props
}: TouchableProps & { icon: LucideIcon; label: string }): ReactElement {
  const isWide = useIsWide();
  return (
    <Touchable {...props} style={[styles.button, isWide ? styles.wide : styles.narrow]}>
      <Icon aria-hidden size={20} color={usePalette().accent} />
      <AppText variant={isWide ? 'small' : 'caption'} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  hidden: { display: 'none' },
  button: {
    minHeight: TOUCH_TARGET_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  narrow: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
  wide: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACE.md },
  label: { textAlign: 'center' },
});
