export interface FilePart {
  uri: string;
  name: string;
  type: string;
}

export interface MultipartEncoder {
  createFormData(fieldName: string, file: FilePart): Promise<FormData>;
}
