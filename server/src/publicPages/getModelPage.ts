import type {ModelDetail} from '../catalogue/catalogueSchemas.js';
import {loadModelDetail} from '../catalogue/loadModelDetail.js';
import {defineRoute} from '../http/defineRoute.js';
import {idParamsSchema} from '../http/fieldSchemas.js';
import {formatRupees, POWERTRAIN_LABELS} from './pageFormats.js';
import {sendSharedPage, type Page} from './sendPage.js';

const PRICE_NOTES: Record<ModelDetail['status'], string> = {
  launched: 'Ex-showroom price',
  upcoming: 'Upcoming · expected price',
  discontinued: 'Discontinued · last ex-showroom price',
};

export const getModelPage = defineRoute({
  operationId: 'getModelPage',
  summary: "A model's public page",
  method: 'get',
  path: '/m/{id}',
  access: 'public',
  params: idParamsSchema,
  responseContentType: 'text/html',
  handler: ({context, params, response}) =>
    sendSharedPage(response, loadModelDetail(context, params.id).then(toPage)),
});

function toPage(model: ModelDetail): Page {
  const prices = [...new Set([model.priceMin, model.priceMax])].filter(
    price => price !== null,
  );
  const price = prices.map(formatRupees).join(' – ') || 'Price not announced';
  return {
    template: 'model',
    title: `${model.brandName} ${model.name}`,
    preview: {
      url: model.shareUrl,
      description: [price, model.editorVerdict].filter(Boolean).join(' · '),
      photoUrl: model.coverUrl,
    },
    photoUrls: model.photos.map(photo => photo.url),
    photoCredits: [
      ...new Set(model.photos.flatMap(photo => photo.credit ?? [])),
    ].join(', '),
    price,
    priceNote: PRICE_NOTES[model.status],
    rating: model.editorRating,
    verdict: model.editorVerdict,
    variants: model.variants.map(
      ({name, fuel, transmission, exShowroomPrice}) => ({
        name,
        powertrain: `${POWERTRAIN_LABELS[fuel]} · ${POWERTRAIN_LABELS[transmission]}`,
        price: formatRupees(exShowroomPrice),
      }),
    ),
  };
}
