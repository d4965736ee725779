import {uploadPhoto} from './uploadPhoto.js';

export const uploadRoutes = [uploadPhoto];
