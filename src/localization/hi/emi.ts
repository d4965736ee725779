import type {emi as english} from '../en/emi';
import type {Translation} from '../Translation';

export const emi: Translation<typeof english> = {};
