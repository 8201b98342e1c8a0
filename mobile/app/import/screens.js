import { FileImportScreen } from './files/FileImportScreen';
import { ImportProgressScreen } from './progress/ImportProgressScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { ImportScreen } from './start/ImportScreen';

export const IMPORT_SCREENS = [
  { name: 'Import', component: ImportScreen },
  { name: 'ImportProgress', component: ImportProgressScreen },
  { name: 'FileImport', component: FileImportScreen },
  { name: 'Review', component: ReviewScreen },
];
