import axios from 'axios';
import {apiBaseUrl} from './apiBaseUrl';

/** The global setup signs the editor in once, since a number can sign in five times an hour. */
export function getEditorClient() {
  return axios.create({
    baseURL: apiBaseUrl,
    headers: {Authorization: `Bearer ${process.env.EDITOR_ACCESS_TOKEN}`},
  });
}
