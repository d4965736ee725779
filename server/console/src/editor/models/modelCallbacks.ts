import type {ResourceCallbacks} from 'react-admin';
import type {Schemas} from '../../api/apiTypes';

type ModelValues = Schemas['CreateModelRequest'];

export const modelCallbacks: ResourceCallbacks = {
  resource: 'models',
  beforeSave: async (values: ModelValues): Promise<ModelValues> => ({
    ...values,
    pros: removeBlankLines(values.pros),
    cons: removeBlankLines(values.cons),
    colours: values.colours?.map(colour => ({
      ...colour,
      // The colour's photo may have been removed since it was chosen.
      photoUrl: values.photos?.find(({url}) => url === colour.photoUrl)?.url,
    })),
  }),
};

function removeBlankLines(lines: string[] = []): string[] {
  return lines.filter(line => line.trim() !== '');
}
