import axios from 'axios';
import {createSession} from '../../../dev/automation/createSession';
import {testPhoneNumbers} from '../../../dev/automation/testPhoneNumbers';

export async function createEditorClient() {
  const baseURL = process.env.API_URL;
  const {accessToken} = await createSession(baseURL, testPhoneNumbers.editor);
  return axios.create({
    baseURL,
    headers: {Authorization: `Bearer ${accessToken}`},
  });
}
