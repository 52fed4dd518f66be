import { DocumentPreviewScreen } from '../../screens/documents/DocumentPreviewScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import type { Area } from '../area';

export const documentsArea: Area = {
  DocumentPreview: DocumentPreviewScreen,
  Documents: DocumentsScreen,
};
