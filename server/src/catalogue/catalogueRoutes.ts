import {getModel} from './getModel.js';
import {listBrands} from './listBrands.js';
import {listModels} from './listModels.js';
import {listVariants} from './listVariants.js';

export const catalogueRoutes = [listBrands, listModels, getModel, listVariants];
