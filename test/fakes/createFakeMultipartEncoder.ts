import type {FilePart} from '../../src/device/MultipartEncoder';
import type {FakeFileSystem} from './createFakeFileSystem';

export function createFakeMultipartEncoder(fileSystem: FakeFileSystem) {
  const encodedParts: FilePart[] = [];

  return {
    encodedParts,
    createFormData: async (fieldName: string, file: FilePart) => {
      const bytes = new Uint8Array(fileSystem.readFile(file.uri));
      const formData = new FormData();
      formData.append(
        fieldName,
        new File([bytes], file.name, {type: file.type}),
      );
      encodedParts.push(file);
      return formData;
    },
  };
}
