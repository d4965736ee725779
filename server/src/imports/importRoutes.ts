import type {Route} from '../http/defineRoute.js';
import {createImportRoutes} from './createImportRoutes.js';
import {dealerImporter} from './dealers/dealerImporter.js';
import {variantImporter} from './variants/variantImporter.js';

export const importRoutes: Route[] = [
  ...createImportRoutes(variantImporter),
  ...createImportRoutes(dealerImporter),
];
