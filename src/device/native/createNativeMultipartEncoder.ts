import type {MultipartEncoder} from '../MultipartEncoder';

export function createNativeMultipartEncoder(): MultipartEncoder {
  return {
    createFormData: async (fieldName, {uri, name, type}) => {
      const formData = new FormData();
      formData.append(fieldName, {uri, name, type});
      return formData;
    },
  };
}
