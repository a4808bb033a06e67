import { fileNameSchema } from '@class-notes/shared/records';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { copyAttachment, findAttachment, renameAttachment, type AttachmentOnDevice } from '../db/attachments';
import { setAttachmentDeleted } from '../db/notes';
import { Refusal } from '../db/refusal';
import { useFeedback, type MenuAction } from '../hooks/useFeedback';
import { useOpenAccount } from '../hooks/useLibrary';
import { usePdfActions } from '../hooks/usePdfActions';
import { describeError } from '../i18n/describeError';
import type { NoteController } from './noteController';
import type { Photo } from './protocol';

interface CardActions {
  showMenu(id: string, inNote: boolean): Promise<void>;
  sendPhoto(id: string): Promise<void>;
  /** Gives this meeting its own copy of each pasted attachment, then lets the paste go on. */
  adoptPasted(ids: string[]): Promise<void>;
}

export function useCardActions(
  note: NoteController,
  meetingId: string,
  openPdf: (id: string) => void,
): CardActions {
  const { t } = useTranslation();
  const { library, sync } = useOpenAccount();
  const { toast, attempt, askText, openMenu } = useFeedback();
  const { sharePdf } = usePdfActions();
  const find = (id: string): Promise<AttachmentOnDevice | null> =>
    library.read((sql) => findAttachment(sql, id));

  async function rename({ id, fileName }: AttachmentOnDevice): Promise<void> {
    const name = await askText({
      title: t('card.renameTitle'),
      label: t('card.name'),
      confirmLabel: t('common.rename'),
      initialValue: fileName,
      schema: fileNameSchema,
    });
    if (name !== null) await renameAttachment(library, id, name);
  }

  async function remove(id: string, name: string, inNote: boolean): Promise<void> {
    if (inNote) note.send({ type: 'removeCard', id });
    else await setAttachmentDeleted(library, id, true);
    const undo = (): unknown =>
      inNote && note.isShown()
        ? note.send({ type: 'restoreCard', id })
        : setAttachmentDeleted(library, id, false);
    toast({
      message: t('card.removed', { name }),
      action: { label: t('common.undo'), onPress: () => attempt(undo) },
    });
  }

  async function loadPhoto(id: string): Promise<Photo> {
    const photo = await find(id);
    if (!photo) throw new Refusal('fileNotUploaded');
    if (photo.uploadState === null) await sync.fetchFile(id);
    const source = await library.files.open(id);
    // A phone's web view cannot be trusted to load a file's URI.
    return { source: typeof source === 'string' ? await library.files.dataUri(id, photo.mimeType) : source };
  }

  async function ownIdFor(id: string): Promise<string> {
    const original = await find(id);
    if (!original) throw new Refusal('recordGone');
    if (original.meetingId === meetingId) return id;
    if (original.uploadState === null) await sync.fetchFile(id);
    return (await copyAttachment(library, original, meetingId)).id;
  }

  return {
    async showMenu(id, inNote) {
      const attachment = await find(id);
      const name = attachment?.fileName ?? t('note.missing');
      const pdfActions: MenuAction[] =
        attachment?.kind === 'pdf'
          ? [
              { label: t('card.open'), icon: BookOpen, onPress: () => openPdf(id) },
              { label: t('pdf.share'), icon: Share, onPress: () => sharePdf(attachment) },
              { label: t('common.rename'), icon: Pencil, onPress: () => rename(attachment) },
            ]
          : [];
      const removal = { label: t('card.remove'), icon: Trash2, onPress: () => remove(id, name, inNote) };
      openMenu({ title: name, actions: [...pdfActions, { ...removal, destructive: true }] });
    },
    async sendPhoto(id) {
      const photo = await loadPhoto(id).catch((error: unknown) => ({ message: describeError(error) }));
      note.send({ type: 'photo', id, photo });
    },
    async adoptPasted(pastedIds) {
      const ids: Record<string, string> = {};
      for (const id of pastedIds) {
        try {
          ids[id] = await ownIdFor(id);
        } catch (error) {
          toast({ message: t('card.notPasted', { cause: describeError(error) }), isError: true });
        }
      }
      note.send({ type: 'releasePaste', ids });
    },
  };
}
