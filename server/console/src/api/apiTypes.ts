import type {components} from '../generated/schema';

export type Schemas = components['schemas'];
