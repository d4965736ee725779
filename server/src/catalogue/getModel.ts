import {getGuestKey} from '../http/clientIdentity.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {modelDetailSchema} from './catalogueSchemas.js';
import {loadCachedModelDetail} from './loadCachedModelDetail.js';
import {getModelViewRecorder} from './modelViewRecorder.js';

export const getModel = defineRoute({
  operationId: 'getModel',
  summary: 'A model with its variants, colours, photos and similar models',
  method: 'get',
  path: '/models/{id}',
  access: 'public',
  params: idParamsSchema,
  response: modelDetailSchema,
  async handler({context, params, request}) {
    const payload = await loadCachedModelDetail(context, params.id);
    getModelViewRecorder(context).recordView(params.id, getGuestKey(request));
    return payload;
  },
});
