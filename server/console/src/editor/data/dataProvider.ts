import {withLifecycleCallbacks} from 'react-admin';
import {articleCallbacks} from '../articles/articleCallbacks';
import {modelCallbacks} from '../models/modelCallbacks';
import {variantCallbacks} from '../variants/variantCallbacks';
import {staffDataProvider} from './staffDataProvider';

/** The callbacks convert between a record and its form's values, where they differ. */
export const dataProvider = withLifecycleCallbacks(staffDataProvider, [
  articleCallbacks,
  modelCallbacks,
  variantCallbacks,
]);
