import type { FunctionComponent } from 'react';
import type { PhotoImport } from '../hooks/usePhotoImport';

/** Phones open their own camera app. */
export const CameraSheet: FunctionComponent<PhotoImport['camera']> = () => null;
