import type {research as english} from '../en/research';
import type {Translation} from '../Translation';

export const research: Translation<typeof english> = {};
