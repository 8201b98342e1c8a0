import { imageQueueSlice } from '../imageQueue/imageQueueSlice';
import { importSlice } from './importSlice';

export const IMPORT_SLICES = [imageQueueSlice, importSlice];
