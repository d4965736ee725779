import type {MultipartEncoder} from '../../src/device/MultipartEncoder';
import {fetchBlob} from './fetchBlob';

export function createBrowserMultipartEncoder(): MultipartEncoder {
  return {
    createFormData: async (fieldName, {uri, name, type}) => {
      const file = new File([await fetchBlob(uri)], name, {type});
      const formData = new FormData();
      formData.append(fieldName, file);
      return formData;
    },
  };
}
